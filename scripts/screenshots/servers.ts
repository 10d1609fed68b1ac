import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { createTemporaryDatabase, dropDatabase } from '../../apps/server/dev/databases';
import { findFreePort } from '../../apps/server/dev/find-free-port';
import { EXPO_OFFLINE_ENVIRONMENT } from '../expo-environment';

const STARTUP_TIMEOUT_MS = 180_000;

export interface ServerUrls {
  serverUrl: string;
  previewUrl: string;
}

/** Runs `operation` while a development server with fresh demo data and the preview are listening on loopback. */
export async function runWithServers(operation: (urls: ServerUrls) => Promise<void>): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  const serverPort = String(await findFreePort());
  const previewPort = String(await findFreePort());
  const urls = { serverUrl: `http://localhost:${serverPort}`, previewUrl: `http://localhost:${previewPort}` };

  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const stopFunctions = [
    startNodeProcess('apps/server', ['--import', 'tsx', 'dev/main.ts'], {
      DATABASE_URL: databaseUrl,
      PORT: serverPort,
    }),
    startNodeProcess('apps/mobile', [expoCli, 'start', 'dev', '--localhost', '--port', previewPort], {
      ...EXPO_OFFLINE_ENVIRONMENT,
      CI: '1',
      EXPO_PUBLIC_API_URL: urls.serverUrl,
    }),
  ];

  try {
    await expect(() => Promise.all([fetch(`${urls.serverUrl}/api/health`), fetch(urls.previewUrl)])).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
    await operation(urls);
  } finally {
    await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
    await dropDatabase(databaseUrl);
  }
}

function startNodeProcess(
  directory: string,
  args: string[],
  environment: Record<string, string>,
): () => Promise<unknown> {
  const child = spawn(process.execPath, args, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  return () => {
    child.kill();
    return exit;
  };
}
