import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Batch, StopInput } from '@/store/api';

import { addHistory } from '../../dev/server/seed-history.ts';
import type { ServiceContext } from '../../server/src/dependencies.ts';
import type { FailureReason } from '../../server/src/domain/statuses.ts';
import { createFileMediaStore } from '../../server/src/media/media-store.ts';
import { createBatch } from '../../server/src/modules/batches/draft-service.ts';
import { createBatchInputSchema } from '../../server/src/modules/batches/schemas.ts';
import { submitBatch } from '../../server/src/modules/batches/service.ts';
import { addDays } from '../../server/src/time/clock.ts';
import { getAccraDayStart } from '../../server/src/time/periods.ts';
import { buildStopInputs, PICKUP } from '../harness/sampleStops.ts';
import { MEDIA_DIRECTORY } from '../harness/settings.ts';
import type { VendorApi } from '../harness/VendorApi.ts';
import { Rider } from './rider.ts';
import { fetchStops } from './tracking.ts';

/** The amount that the hero collects, or why the stop fails. */
export type StopOutcome = number | FailureReason;

/** Returns the last midnight in Accra, moved by `dayOffset` days and `offsetMs`. */
export function getAccraMidnight(dayOffset: number, offsetMs = 0): Date {
  return new Date(addDays(getAccraDayStart(new Date()), dayOffset).getTime() + offsetMs);
}

/** Creates and submits a batch through the server's services, with their clock at `createdAt`. */
export async function submitBatchAt(
  operator: ServiceContext,
  vendor: VendorApi,
  createdAt: Date,
  stops: Partial<StopInput>[] = [{}],
): Promise<Batch> {
  const context = { ...operator, clock: { now: () => createdAt } };
  const { vendorId } = vendor.session;
  const input = createBatchInputSchema.parse({
    id: randomUUID(),
    ...PICKUP,
    stops: buildStopInputs(stops),
  });
  const { id: batchId, version, totalCost } = await createBatch(context, { vendorId, ...input });
  return submitBatch(context, { vendorId, batchId, version, expectedTotalCost: totalCost });
}

/** Assigns `batch` to `rider`, who finishes its first stops with `outcomes`. */
export async function finishStops(
  vendor: VendorApi,
  rider: Rider,
  batch: Batch,
  outcomes: StopOutcome[],
): Promise<void> {
  await rider.assignBatch(vendor, batch);
  const stops = await fetchStops(vendor, batch);
  for (const [index, { id }] of stops.entries()) {
    const outcome = outcomes[index];
    if (outcome === undefined) return;
    await rider.startStop(id);
    await (typeof outcome === 'number'
      ? rider.deliverStop(id, outcome)
      : rider.failStop(id, outcome));
  }
}

/** Both tabs stay mounted, so rows are looked up within one screen. */
export function getBatchCards(page: Page, screen: 'dashboard' | 'batches'): Locator {
  return page.getByTestId(screen).getByTestId('batch-card');
}

export async function searchBatches(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Search batches' }).click();
  await page.getByRole('searchbox').fill(query);
}

/** Aligns the top of `locator` with the top of its scroll view. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Gives `vendor` the two weeks of sample batches that `npm run dev` starts with. */
export function addSampleHistory(operator: ServiceContext, vendor: VendorApi): Promise<void> {
  const mediaStore = createFileMediaStore(MEDIA_DIRECTORY);
  return addHistory({ ...operator, mediaStore }, vendor.session.vendorId);
}

const LONG_NAME = 'Nana Akosua Serwaa Ɔpɔku-Agyemang Boatemaa Frimpɔmaa Asantewa'.slice(0, 60);

/** Gives `vendor` a batch in progress with the longest names and the largest amounts. */
export async function createLargeBatch(operator: ServiceContext, vendor: VendorApi): Promise<void> {
  const rider = await Rider.create(operator, { fullName: LONG_NAME });
  const stops = Array(120).fill({ recipientName: LONG_NAME, codAmount: 50_000 });
  const batch = await vendor.createSubmittedBatch({ stops });
  await finishStops(vendor, rider, batch, [50_000, 50_000, 0.01, 'refused', 'wrong_address']);
}
