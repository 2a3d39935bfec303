import { expect } from 'vitest';
import {
  buildBatchInput,
  buildStopInput,
  createClient,
  createDraft,
  createVendor,
  saveDraft,
  submitDraft,
} from '../support/factories.ts';
import { createAssignment, deliverStop, startStop } from '../support/heroes.ts';
import type { TestServer } from '../support/test-server.ts';

/** Prepares a creation, a save, a submission and a delivery that wait for no common lock. */
export async function prepareWrites(server: TestServer) {
  const { vendor, hero, batch, stops } = await createAssignment(server, { stopCount: 1 });
  await startStop(hero, stops[0]).expect(200);
  const otherVendor = await createVendor(server);
  const newDraftInput = buildBatchInput();
  const newStops = [buildStopInput(), buildStopInput()];
  const draftToSave = await createDraft(otherVendor);
  const draftToSubmit = await createDraft(otherVendor);

  /** Sends the same requests at each call, and resolves to their statuses. */
  function sendWrites(instance: { url: string }): Promise<(number | 'no response')[]> {
    const caller = { ...otherVendor, client: createClient(instance, otherVendor.token) };
    const requests = [
      caller.client.post('/batches').send(newDraftInput).set('Idempotency-Key', 'create'),
      saveDraft(caller, draftToSave, { stops: newStops }).set('Idempotency-Key', 'save'),
      submitDraft(caller, draftToSubmit).set('Idempotency-Key', 'submit'),
      deliverStop({ ...hero, client: createClient(instance, hero.token) }, stops[0]),
    ];
    return Promise.all(
      requests.map((request) =>
        request.then(
          ({ status }) => status,
          () => 'no response' as const,
        ),
      ),
    );
  }

  async function readBatches() {
    const { rows } = await server.pool.query(
      `SELECT version, status, cod_collected AS "codCollected",
         (SELECT count(*) FROM stops WHERE batch_id = batches.id) AS "stopCount"
       FROM batches ORDER BY array_position($1, id)`,
      [[newDraftInput.id, draftToSave.id, draftToSubmit.id, batch.id]],
    );
    return rows;
  }

  const initialBatches = await readBatches();
  return {
    writeCount: 4,
    sendWrites,
    async expectNoneApplied() {
      expect(await readBatches()).toEqual(initialBatches);
    },
    async expectAppliedOnce() {
      expect(await readBatches()).toMatchObject([
        { version: 1, status: 'draft', stopCount: 1 },
        { version: 2, status: 'draft', stopCount: 2 },
        { version: 2, status: 'submitted', stopCount: 1 },
        { version: batch.version + 2, status: 'completed', codCollected: 100 },
      ]);
      await vendor.client.get(`/stops/${stops[0].id}/proof`).expect(200);
    },
  };
}

export const SUCCESS_STATUSES = [201, 200, 200, 200];

/** Where a fault hits the transactions, and what the database holds before the retry. */
export const COMMIT_FAULTS = [
  { timing: 'just before', phase: 'statement', expectation: 'expectNoneApplied' },
  { timing: 'just after', phase: 'confirmation', expectation: 'expectAppliedOnce' },
] as const;
