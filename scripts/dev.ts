// Runs the four development processes: server, web build, phone bundler and preview. Ctrl+C stops them all.
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { createDatabaseIfMissing, getDatabaseUrl } from '../apps/server/dev/databases';
import { PREVIEW_URL } from '../apps/server/dev/preview-url';
import { exitWithError } from '../apps/server/src/startup-error';
import { EXPO_OFFLINE_ENVIRONMENT } from './expo-environment';

const METRO_PORT = 8081;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

// The server would report an unreachable database too, but between the output of the other commands.
try {
  await createDatabaseIfMissing(getDatabaseUrl());
} catch (error) {
  exitWithError(error);
}

const serverPort = process.env.PORT ?? '3000';
const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress() ?? 'localhost';

console.log(`Phone app: open exp://${lanAddress}:${METRO_PORT} in Expo Go, on the same network.`);
console.log(`Browser preview of the phone app: ${PREVIEW_URL}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server', env: { HOST: '0.0.0.0' } },
    { name: 'web', command: 'npm run --silent dev --workspace @salon/booking-web', env: EXPO_OFFLINE_ENVIRONMENT },
    {
      name: 'phone',
      command: `npm run --silent start --workspace @salon/mobile -- --go --port ${METRO_PORT}`,
      env: {
        ...EXPO_OFFLINE_ENVIRONMENT,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${serverPort}`,
      },
    },
    {
      name: 'preview',
      command: 'npm run --silent preview --workspace @salon/mobile',
      env: { ...EXPO_OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://localhost:${serverPort}` },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
);

// The command that failed has printed its own error.
await result.catch(() => (process.exitCode = 1));
