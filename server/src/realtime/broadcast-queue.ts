import type { Subscriber } from './subscriber.ts';

const SUBSCRIBERS_PER_TURN = 100;

/**
 * Spreads the writes of a message to many sockets over turns of the event loop, so that requests
 * and stop events do not wait behind them. Messages that accumulate for a socket share one write.
 */
export class BroadcastQueue {
  private readonly waitingSubscribers = new Set<Subscriber>();

  add(subscriber: Subscriber, message: Buffer): void {
    if (this.waitingSubscribers.size === 0) setImmediate(() => this.flushNextSubscribers());
    subscriber.enqueue(message);
    this.waitingSubscribers.add(subscriber);
  }

  private flushNextSubscribers(): void {
    let flushedCount = 0;
    for (const subscriber of this.waitingSubscribers) {
      if (flushedCount === SUBSCRIBERS_PER_TURN) {
        setImmediate(() => this.flushNextSubscribers());
        return;
      }
      this.waitingSubscribers.delete(subscriber);
      subscriber.flush();
      flushedCount += 1;
    }
  }
}
