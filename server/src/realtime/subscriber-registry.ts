import { SOCKET_CLOSE_CODES } from '../domain/realtime.ts';
import { BroadcastQueue } from './broadcast-queue.ts';
import type { RealtimeEvent } from './events.ts';
import type { Notification } from './notifications.ts';
import type { Subscriber } from './subscriber.ts';

function encodeEvent(event: RealtimeEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

const HEARTBEAT_MESSAGE = encodeEvent({ type: 'heartbeat' });

/** This instance's subscribers, and the rules for which of them a notification reaches. */
export class SubscriberRegistry {
  private readonly subscribersByVendorId = new Map<string, Set<Subscriber>>();
  private readonly broadcastQueue = new BroadcastQueue();

  add(subscriber: Subscriber): void {
    const { vendorId } = subscriber.session;
    const subscribers = this.subscribersByVendorId.get(vendorId) ?? new Set();
    this.subscribersByVendorId.set(vendorId, subscribers.add(subscriber));
  }

  remove(subscriber: Subscriber): void {
    const { vendorId } = subscriber.session;
    const subscribers = this.subscribersByVendorId.get(vendorId);
    subscribers?.delete(subscriber);
    if (subscribers?.size === 0) this.subscribersByVendorId.delete(vendorId);
  }

  deliver(notification: Notification): void {
    switch (notification.kind) {
      case 'vendorEvent':
        return this.sendToVendor(notification.vendorId, notification.event);
      case 'cityEvent':
        return this.sendToCity(notification.cityId, notification.event);
      case 'sessionEnded':
        return this.closeSession(notification.vendorId, notification.sessionId);
    }
  }

  sendHeartbeats(): void {
    for (const subscriber of this.listAll()) {
      subscriber.ping();
      // React Native answers pings without telling the app, so the app needs a message of its own.
      this.broadcastQueue.add(subscriber, HEARTBEAT_MESSAGE);
    }
  }

  closeAll(code: number): void {
    for (const subscriber of this.listAll()) subscriber.close(code);
  }

  private sendToVendor(vendorId: string, event: RealtimeEvent): void {
    const message = encodeEvent(event);
    for (const subscriber of this.subscribersByVendorId.get(vendorId) ?? []) {
      if (event.type === 'vendor.updated') subscriber.access = event;
      subscriber.enqueue(message);
      subscriber.flush();
    }
  }

  private sendToCity(cityId: string, event: RealtimeEvent): void {
    const message = encodeEvent(event);
    for (const subscriber of this.listAll()) {
      if (subscriber.canSeeHeroesOf(cityId)) this.broadcastQueue.add(subscriber, message);
    }
  }

  private closeSession(vendorId: string, sessionId: string): void {
    for (const subscriber of this.subscribersByVendorId.get(vendorId) ?? []) {
      if (subscriber.session.sessionId === sessionId) {
        subscriber.close(SOCKET_CLOSE_CODES.sessionEnded);
      }
    }
  }

  private *listAll(): Generator<Subscriber> {
    for (const subscribers of this.subscribersByVendorId.values()) yield* subscribers;
  }
}
