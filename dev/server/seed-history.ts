import { createHash, randomUUID } from 'node:crypto';
import type { AppDependencies } from '../../server/src/dependencies.ts';
import type { FailureReason } from '../../server/src/domain/statuses.ts';
import { selectAccountByEmail } from '../../server/src/modules/auth/queries.ts';
import { createBatch } from '../../server/src/modules/batches/draft-service.ts';
import { cancelBatch, submitBatch } from '../../server/src/modules/batches/service.ts';
import { assignBatch } from '../../server/src/modules/heroes/assignment-service.ts';
import { listHeroes } from '../../server/src/modules/heroes/service.ts';
import { acceptBatch } from '../../server/src/modules/rider/batch-service.ts';
import { deliverStop, failStop, startStop } from '../../server/src/modules/rider/stop-service.ts';
import type { StopInput } from '../../server/src/modules/stops/schemas.ts';
import type { Vendor } from '../../server/src/modules/vendors/schemas.ts';
import { getVendor } from '../../server/src/modules/vendors/service.ts';
import { addDays, type Clock } from '../../server/src/time/clock.ts';
import { getAccraDayStart } from '../../server/src/time/periods.ts';
import { drawProofPhoto } from './proof-photo.ts';
import { SAMPLE_ORDERS, SAMPLE_RECIPIENTS } from './sample-recipients.ts';

const VENDOR_EMAIL = 'approved@example.com';
const PAST_DAY_COUNT = 13;
const HOUR_MS = 3_600_000;
const BATCH_DURATION_MS = 2 * HOUR_MS;
const PHOTO_COUNT = 6;
const FAILURE_REASONS: FailureReason[] = [
  'recipient_absent',
  'recipient_absent',
  'unreachable',
  'refused',
  'wrong_address',
];

interface BatchPlan {
  status: 'draft' | 'submitted' | 'cancelled' | 'in_progress' | 'completed';
  startTimeMs: number;
  durationMs: number;
}

type HistoryDependencies = Pick<AppDependencies, 'pool' | 'clock' | 'mediaStore'>;

interface History extends HistoryDependencies {
  vendor: Vendor;
  heroIds: string[];
  photos: Buffer[];
}

/** From 0 to `count` − 1, and the same for the same `seed`. */
function pickIndex(count: number, seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % count;
}

function pickItem<Item>(items: readonly Item[], seed: string): Item {
  return items[pickIndex(items.length, seed)] as Item;
}

function planBatches(now: Date): BatchPlan[] {
  const todayStart = getAccraDayStart(now);
  const plans: BatchPlan[] = [];
  for (let dayOffset = -PAST_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
    const isBusyDay = pickIndex(3, `day ${dayOffset}`) > 0;
    for (const hour of isBusyDay ? [11, 17] : [12]) {
      const minutesMs = pickIndex(50, `minute ${dayOffset} ${hour}`) * 60_000;
      const startTimeMs = addDays(todayStart, dayOffset).getTime() + hour * HOUR_MS + minutesMs;
      const status = plans.length === 15 ? 'cancelled' : 'completed';
      plans.push({ status, startTimeMs, durationMs: BATCH_DURATION_MS });
    }
  }

  // Today's batches share the time since midnight when it is too early for their usual length.
  const todayStatuses = ['completed', 'in_progress', 'submitted', 'draft'] as const;
  const elapsedMs = now.getTime() - todayStart.getTime();
  const durationMs = Math.min(HOUR_MS, elapsedMs / todayStatuses.length);
  todayStatuses.forEach((status, index) => {
    const startTimeMs = now.getTime() - (todayStatuses.length - index) * durationMs;
    plans.push({ status, startTimeMs, durationMs });
  });
  return plans;
}

function buildStops(seed: string): StopInput[] {
  const stopCount = 4 + pickIndex(5, `count ${seed}`);
  const firstIndex = pickIndex(SAMPLE_RECIPIENTS.length - stopCount + 1, `first ${seed}`);
  return SAMPLE_RECIPIENTS.slice(firstIndex, firstIndex + stopCount).map((recipient) => ({
    id: randomUUID(),
    ...recipient,
    ...pickItem(SAMPLE_ORDERS, `${recipient.recipientName} ${seed}`),
  }));
}

async function finishStop(
  history: History,
  heroId: string,
  stop: StopInput,
  seed: string,
): Promise<void> {
  const command = { heroId, stopId: stop.id };
  const percentile = pickIndex(100, `outcome ${seed}`);
  if (percentile < 8) {
    const failureReason = pickItem(FAILURE_REASONS, seed);
    await failStop(history, { ...command, failureReason, failureNote: null });
    return;
  }
  const difference = percentile < 15 ? -20 : percentile < 18 ? 5 : 0;
  const codCollected = stop.codAmount > 0 ? stop.codAmount + difference : 0;
  await deliverStop(history, { ...command, codCollected, photo: pickItem(history.photos, seed) });
}

async function seedBatch(baseHistory: History, plan: BatchPlan, seed: string): Promise<void> {
  const stops = buildStops(seed);
  let timeMs = plan.startTimeMs;
  const clock: Clock = { now: () => new Date(timeMs) };
  const advanceClock = (fraction: number): number => (timeMs += plan.durationMs * fraction);
  const history = { ...baseHistory, clock };
  const { id: vendorId, pickupLat, pickupLng, pickupAddressText } = history.vendor;
  const pickup = { pickupLat, pickupLng, pickupAddressText };

  const draft = await createBatch(history, {
    vendorId,
    id: randomUUID(),
    ...pickup,
    note: null,
    stops,
  });
  if (plan.status === 'draft') return;
  const command = { vendorId, batchId: draft.id };
  advanceClock(0.05);
  const { version } = await submitBatch(history, {
    ...command,
    version: draft.version,
    expectedTotalCost: draft.totalCost,
  });
  advanceClock(0.02);
  if (plan.status === 'cancelled') await cancelBatch(history, { ...command, version });
  if (plan.status === 'cancelled' || plan.status === 'submitted') return;

  const heroId = pickItem(history.heroIds, `hero ${seed}`);
  await assignBatch(history, { ...command, version, heroId });
  advanceClock(0.03);
  await acceptBatch(history, heroId, draft.id);
  for (const [index, stop] of (plan.status === 'completed' ? stops : stops.slice(0, 2)).entries()) {
    advanceClock(0.2 / stops.length);
    await startStop(history, { heroId, stopId: stop.id });
    advanceClock(0.6 / stops.length);
    await finishStop(history, heroId, stop, `${seed} ${index}`);
  }
}

/** Adds two weeks of batches, which the heroes of the vendor's city deliver. */
export async function addHistory(
  dependencies: HistoryDependencies,
  vendorId: string,
): Promise<void> {
  const vendor = await getVendor(dependencies, vendorId);
  const { items: heroes } = await listHeroes(dependencies, vendor.id, { cityId: vendor.cityId });
  const heroIds = heroes
    .filter(({ availability }) => availability !== 'offline')
    .map(({ id }) => id);
  const photos = await Promise.all(
    Array.from({ length: PHOTO_COUNT }, (_, index) => drawProofPhoto(String(index))),
  );
  const history = { ...dependencies, vendor, heroIds, photos };
  for (const [index, plan] of planBatches(dependencies.clock.now()).entries()) {
    await seedBatch(history, plan, String(index));
  }
}

/** Gives the approved sample vendor two weeks of batches, unless the database has any batch. */
export async function seedHistory(dependencies: HistoryDependencies): Promise<void> {
  const { pool } = dependencies;
  const { rowCount: batchCount } = await pool.query('SELECT FROM batch_reference_counters LIMIT 1');
  const account = await selectAccountByEmail(pool, VENDOR_EMAIL);
  if (batchCount !== 0 || !account) return;

  console.log('Adding two weeks of sample deliveries…');
  await addHistory(dependencies, account.id);
}
