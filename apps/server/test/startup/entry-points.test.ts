import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

/** Returns the exit `code` and `stderr` of an entry point that fails to start. */
function runEntryPoint(path, env) {
  return promisify(execFile)(process.execPath, ['--import=tsx', path], { env }).catch((error) => error);
}

test('the production server exits with a list of the missing settings', async () => {
  const { code, stderr } = await runEntryPoint('src/main.ts', {});

  expect(code).toBe(1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEY', 'SMTP_URL', 'EMAIL_SENDER_ADDRESS']) {
    expect(stderr).toContain(`${name} is missing`);
  }
});

test('an unreachable database gives one line with its address and without its password', async () => {
  const unavailableDatabase = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => once(unavailableDatabase.close(), 'close'));
  await once(unavailableDatabase, 'listening');
  const address = `127.0.0.1:${unavailableDatabase.address().port}`;

  const { code, stderr } = await runEntryPoint('dev/main.ts', {
    DATABASE_URL: `postgres://user:secret@${address}/salon`,
  });

  expect(code).toBe(1);
  expect(stderr).toMatch(new RegExp(`^Cannot connect to PostgreSQL at ${address}.*DATABASE_URL\\.\n$`));
  expect(stderr).not.toContain('secret');
});
