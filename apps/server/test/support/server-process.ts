import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts a development server with its worker in a child process, from the directory of any app.
 * Without `databaseUrl` it gets a temporary database.
 */
export async function startServerProcess(databaseUrl?: string) {
  const child = fork('test/support/server-process-main.ts', databaseUrl ? [databaseUrl] : [], {
    cwd: '../server',
    execArgv: ['--env-file=../../.env.development', '--import=tsx'],
  });
  const exit = once(child, 'exit');

  const urls = await new Promise<{ url: string; databaseUrl: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The server process exited with code ${exitCode}`)));
  });

  async function stop() {
    child.disconnect();
    await exit;
  }
  return { ...urls, stop };
}
