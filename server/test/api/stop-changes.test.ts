import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { LEGON_POINT, TEMA_POINT } from '../support/cities.ts';
import {
  buildStopInput,
  createDraft,
  createVendor,
  listStops,
  saveDraft,
} from '../support/factories.ts';
import { PROPERTY_OPTIONS } from '../support/properties.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

/** `xmin` is the transaction that last wrote a row. */
async function listRewrittenSequences() {
  const { rows } = await server.pool.query(
    `SELECT sequence FROM stops JOIN batches ON batches.id = batch_id
     WHERE stops.xmin = batches.xmin ORDER BY sequence`,
  );
  return rows.map(({ sequence }) => sequence);
}

describe('a save', () => {
  it('writes only the stops that it changes or adds', async () => {
    const stops = [19.99, 0.1, 0].map((codAmount) => buildStopInput({ codAmount }));
    const draft = await createDraft(vendor, { stops });

    await saveDraft(vendor, draft, {
      stops: [stops[0], { ...stops[1], codAmount: 5 }, stops[2], buildStopInput()],
    }).expect(200);

    expect(await listRewrittenSequences()).toEqual([2, 4]);
  });

  it('stores what a new draft would, after any mix of edits, moves, additions and removals', async () => {
    const stopPool = Array.from({ length: 6 }, () => buildStopInput());
    const editArbitrary = fc.record({
      poolIndex: fc.nat(stopPool.length - 1),
      point: fc.constantFrom(LEGON_POINT, TEMA_POINT),
      codAmount: fc.constantFrom(0, 19.99),
      instructions: fc.constantFrom(null, 'NULL', 'Say "{hi}", then \\ knock'),
    });
    const savesArbitrary = fc.uniqueArray(editArbitrary, { selector: (edit) => edit.poolIndex });
    const readContent = async ({ id }) =>
      (await listStops(vendor, id)).map(({ id: _, batchId, ...content }) => content);
    let draft = await createDraft(vendor);

    for (const edits of fc.sample(savesArbitrary, { ...PROPERTY_OPTIONS, numRuns: 25 })) {
      const stops = edits.map(({ poolIndex, point, ...fields }) => ({
        ...stopPool[poolIndex],
        ...point,
        ...fields,
      }));
      ({ body: draft } = await saveDraft(vendor, draft, { stops }).expect(200));

      const copies = stops.map(({ id, ...fields }) => buildStopInput(fields));
      const newDraft = await createDraft(vendor, { stops: copies });
      expect(await readContent(draft)).toEqual(await readContent(newDraft));
    }
  });
});
