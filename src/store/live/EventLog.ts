import type {
  BatchUpdatedEvent,
  HeroAvailabilityEvent,
  StopUpdatedEvent,
  VendorUpdatedEvent,
} from '../api';

export type VersionedEvent = BatchUpdatedEvent | StopUpdatedEvent;
type UnversionedEvent = HeroAvailabilityEvent | VendorUpdatedEvent;

/** A response that is more events behind than this has a version gap, and is fetched again. */
const MAX_EVENTS_PER_BATCH = 100;

/** Recent events, kept so that they can be applied to a response that is older than they are. */
export class EventLog {
  private readonly eventsByBatchId = new Map<string, VersionedEvent[]>();
  private readonly latestByBatchId = new Map<string, BatchUpdatedEvent>();
  private readonly unversioned = new Map<string, { event: UnversionedEvent; receivedAt: number }>();

  addVersionedEvent(event: VersionedEvent): void {
    const events = [...this.getBatchEvents(event.batchId), event];
    this.eventsByBatchId.set(event.batchId, events.slice(-MAX_EVENTS_PER_BATCH));
    const latestVersion = this.getLatestBatchEvent(event.batchId)?.version ?? 0;
    if (event.type === 'batch.updated' && event.version > latestVersion) {
      this.latestByBatchId.set(event.batchId, event);
    }
  }

  addUnversionedEvent(event: UnversionedEvent): void {
    const key = event.type === 'hero.availability' ? event.heroId : event.type;
    this.unversioned.set(key, { event, receivedAt: Date.now() });
  }

  /** Oldest first. */
  getBatchEvents(batchId: string): readonly VersionedEvent[] {
    return this.eventsByBatchId.get(batchId) ?? [];
  }

  getLatestBatchEvent(batchId: string): BatchUpdatedEvent | undefined {
    return this.latestByBatchId.get(batchId);
  }

  /** Returns the events that a request which started at `startedAt` may not reflect. */
  getUnversionedEventsSince(startedAt: number): UnversionedEvent[] {
    return [...this.unversioned.values()]
      .filter(({ receivedAt }) => receivedAt >= startedAt)
      .map(({ event }) => event);
  }
}
