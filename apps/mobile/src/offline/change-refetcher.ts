import type { ChangeEvent } from '@salon/api/change-events';
import type { ApiClient } from '@salon/api/client';
import { partialMatchKey, type QueryClient } from '@tanstack/react-query';
import { fetchAppointment, fetchClient, fetchTimeBlock } from './fetch-records';
import { APPOINTMENT_KEY, CLIENT_HISTORY_KEY, TIME_BLOCK_KEY, WEEK_KEY } from './query-keys';
import { storeAppointment, storeClient, storeTimeBlock } from './store-records';

type Resource = ChangeEvent['resource'];

const BATCH_DELAY_MS = 100;
/** Above these counts, refetching the whole resource is cheaper than one request per record. */
const MAX_RECORD_COUNTS: Partial<Record<Resource, number>> = { calendar: 10, clients: 100 };
const CALENDAR_RECORD_KEYS = [WEEK_KEY, APPOINTMENT_KEY, TIME_BLOCK_KEY];

/** Collects change events and refetches what they name, one batch at a time. */
export class ChangeRefetcher {
  private nextBatch: ChangeEvent[] = [];
  private batchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
  ) {}

  addEvent(event: ChangeEvent): void {
    this.nextBatch.push(event);
    // The subscription's usage counts the month's online bookings that are not cancelled.
    if (event.resource === 'calendar') this.nextBatch.push({ resource: 'subscription' });
    this.scheduleBatch();
  }

  stop(): void {
    this.nextBatch = [];
    clearTimeout(this.batchTimer);
  }

  private scheduleBatch(): void {
    this.batchTimer ??= setTimeout(() => void this.refetchBatch(), BATCH_DELAY_MS);
  }

  private async refetchBatch(): Promise<void> {
    const events = this.nextBatch;
    this.nextBatch = [];
    const resources = [...new Set(events.map(({ resource }) => resource))];
    await Promise.all(
      resources.map((resource) =>
        this.refetchResource(
          resource,
          events.filter((event) => event.resource === resource),
        ),
      ),
    );

    this.batchTimer = undefined;
    if (this.nextBatch.length > 0) this.scheduleBatch();
  }

  private async refetchResource(resource: Resource, events: ChangeEvent[]): Promise<void> {
    const invalidateResource = (): void => void this.queryClient.invalidateQueries({ queryKey: [resource] });
    const ids = [...new Set(events.flatMap(({ id }) => id ?? []))];
    if (events.some(({ id }) => !id) || ids.length > (MAX_RECORD_COUNTS[resource] ?? 0)) return invalidateResource();

    const requests = ids.map((id) =>
      resource === 'clients' ? this.refetchClient(id) : this.refetchCalendarRecord(id),
    );
    await Promise.all(requests).catch(invalidateResource);
  }

  private async refetchClient(id: string): Promise<void> {
    void this.queryClient.invalidateQueries({ queryKey: [...CLIENT_HISTORY_KEY, id] });
    const client = await fetchClient(this.api, id);
    if (!this.hasChangedAgain(id)) storeClient(this.queryClient, id, client);
  }

  /** The event does not say whether `id` is an appointment's or a time block's. */
  private async refetchCalendarRecord(id: string): Promise<void> {
    void this.queryClient.invalidateQueries({
      queryKey: ['calendar'],
      predicate: ({ queryKey }) => !CALENDAR_RECORD_KEYS.some((keyPrefix) => partialMatchKey(queryKey, keyPrefix)),
    });
    const appointment = await fetchAppointment(this.api, id);
    const timeBlock = appointment ? null : await fetchTimeBlock(this.api, id);
    if (this.hasChangedAgain(id)) return;

    if (appointment) {
      storeAppointment(this.queryClient, appointment);
    } else {
      storeTimeBlock(this.queryClient, id, timeBlock);
    }
  }

  /** If so, the cache may already have a newer version than the response, and the next batch fetches it. */
  private hasChangedAgain(id: string): boolean {
    return this.nextBatch.some((event) => event.id === id);
  }
}
