import { parse } from 'csv-parse/sync';
import { buildStopInput, createSubmittedBatch, listStops, type TestVendor } from './factories.ts';
import { assignHero, deliverStop, failStop, startStop, type TestHero } from './heroes.ts';

/** A stop is delivered if it has `codCollected`, failed if it has `failureReason`, else pending. */
export interface StopOutcome {
  codCollected?: number;
  failureReason?: string;
  [stopField: string]: unknown;
}

export async function finishStop(hero: TestHero, stop: { id: string }, outcome: StopOutcome) {
  const { codCollected, failureReason } = outcome;
  if (codCollected === undefined && !failureReason) return;
  await startStop(hero, stop).expect(200);
  if (failureReason) await failStop(hero, stop, { failureReason }).expect(200);
  else await deliverStop(hero, stop, { codCollected }).expect(200);
}

/** Creates an assigned batch with one stop per outcome. A stop expects 100 by default. */
export async function createWorkedBatch(
  vendor: TestVendor,
  hero: TestHero,
  outcomes: StopOutcome[],
) {
  const stopInputs = outcomes.map(({ codCollected: _, failureReason: __, ...fields }) =>
    buildStopInput(fields),
  );
  const batch = await createSubmittedBatch(vendor, { stops: stopInputs });
  await assignHero(vendor, batch, hero).expect(200);
  const stops = await listStops(vendor, batch.id);
  for (const [index, stop] of stops.entries()) await finishStop(hero, stop, outcomes[index]);
  return { batch, stops };
}

export async function getDashboard(vendor: TestVendor, period = 'today') {
  return (await vendor.client.get('/dashboard').query({ period }).expect(200)).body;
}

export async function getStatement(vendor: TestVendor, from: string, to = from) {
  return (await vendor.client.get('/reports/cod').query({ from, to }).expect(200)).body;
}

export async function getExportRows(vendor: TestVendor, from: string, to = from) {
  const response = await vendor.client.get('/reports/stops.csv').query({ from, to }).expect(200);
  return parse<Record<string, string>>(response.text, { bom: true, columns: true });
}
