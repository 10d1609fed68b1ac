import { CHANGE_EVENTS_PATH } from '@salon/api/change-events';
import { WebSocket } from 'ws';
import { DATE_RANGE } from './mixed-load';
import { RETRY_DELAY_MS } from './retrying-api';

export function getCalendar(business) {
  return business.api.request('GET /api/calendar', { query: DATE_RANGE });
}

/** Follows the protocol of the owner's app: it reconnects, and refetches only after a message. */
export class CalendarClient {
  calendar;
  readyCount = 0;

  private socket;
  private reconnectTimer;
  private isStale = false;
  private isFetching = false;

  constructor(
    private readonly cluster,
    readonly business,
  ) {
    this.connect();
  }

  close() {
    clearTimeout(this.reconnectTimer);
    this.socket.removeAllListeners('close').terminate();
  }

  private connect() {
    const socket = new WebSocket(this.cluster.getNextUrl() + CHANGE_EVENTS_PATH);
    socket.on('open', () => socket.send(JSON.stringify({ accessToken: this.business.session.accessToken })));
    socket.on('message', (data) => this.handleMessage(JSON.parse(data)));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => (this.reconnectTimer = setTimeout(() => this.connect(), RETRY_DELAY_MS)));
    this.socket = socket;
  }

  private async handleMessage({ type }) {
    if (type === 'ready') this.readyCount++;
    this.isStale = true;
    if (this.isFetching) return;

    this.isFetching = true;
    while (this.isStale) {
      this.isStale = false;
      this.calendar = await getCalendar(this.business);
    }
    this.isFetching = false;
  }
}
