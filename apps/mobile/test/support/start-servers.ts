import { startServerProcess } from '@salon/server/test/server-process';

/** Starts one server per Jest worker, because tests set the server's clock. */
export default async function startServers({ maxWorkers }) {
  globalThis.testServers = await Promise.all(Array.from({ length: maxWorkers }, () => startServerProcess()));
  process.env.TEST_SERVER_URLS = globalThis.testServers.map(({ url }) => url).join(',');
}
