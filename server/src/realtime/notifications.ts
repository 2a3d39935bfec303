import type { Queryable } from '../db/pool.ts';
import type { RealtimeEvent } from './events.ts';

export const NOTIFICATION_CHANNEL = 'soma_events';

/** What a write tells every server instance. As JSON it must stay under PostgreSQL's 8,000 bytes. */
export type Notification =
  | { kind: 'vendorEvent'; vendorId: string; event: RealtimeEvent }
  | { kind: 'cityEvent'; cityId: string; event: RealtimeEvent }
  | { kind: 'sessionEnded'; vendorId: string; sessionId: string };

/** PostgreSQL delivers notifications on commit, in commit order, and drops them on rollback. */
export async function sendNotifications(
  database: Queryable,
  notifications: Notification[],
): Promise<void> {
  await database.query({
    name: 'send-notifications',
    text: 'SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload',
    values: [NOTIFICATION_CHANNEL, notifications.map((item) => JSON.stringify(item))],
  });
}
