import { parseDateTime } from '@salon/domain/amsterdam-time';
import { setServerTime } from '@salon/server/test/factories';

export const server = { url: process.env.TEST_SERVER_URLS.split(',')[Number(process.env.JEST_WORKER_ID) - 1] };

let currentTime: Date;

/** Stops the clocks of the server and the device at an Amsterdam time. */
export async function setCurrentTime(time) {
  currentTime = parseDateTime(time);
  await setServerTime(server, time);
}

export function getCurrentTime() {
  return currentTime;
}
