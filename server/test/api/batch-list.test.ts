import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildStopInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
  saveDraft,
} from '../support/factories.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;

beforeEach(async () => {
  vendor = await createVendor(server);
});

async function getPage(query) {
  return (await vendor.client.get('/batches').query(query).expect(200)).body;
}

async function listField(field, query) {
  return (await getPage(query)).items.map((batch) => batch[field]);
}

describe('filters', () => {
  const [todayStart, yesterdayEnd, yesterdayStart, earlierTime] = [
    '2026-06-11T00:00:00.000Z',
    '2026-06-10T23:59:59.999Z',
    '2026-06-10T00:00:00.000Z',
    '2026-06-09T23:59:59.999Z',
  ];

  it.each([
    ['today', [todayStart]],
    ['yesterday', [yesterdayEnd, yesterdayStart]],
    ['all', [todayStart, yesterdayEnd, yesterdayStart, earlierTime]],
  ])('bounds %s by Accra midnights, newest first', async (period, expectedTimes) => {
    for (const time of [earlierTime, yesterdayStart, yesterdayEnd, todayStart]) {
      server.clock.set(time);
      await createDraft(vendor);
    }
    server.clock.set(START_TIME);

    expect(await listField('createdAt', { period })).toEqual(expectedTimes);
  });

  it('selects one status', async () => {
    await createDraft(vendor);
    const batch = await createSubmittedBatch(vendor);

    expect(await listField('id', { status: 'submitted' })).toEqual([batch.id]);
  });
});

describe('search', () => {
  let matchingDraft;

  beforeEach(async () => {
    await createDraft(vendor);
    const stop = buildStopInput({
      recipientName: 'Adwoa Ɔpɔku-Désiré',
      recipientPhone: '0551234567',
    });
    matchingDraft = await createDraft(vendor, { stops: [buildStopInput(), stop] });
  });

  it.each([
    'b-260611-0002',
    '260611-0002',
    'ADWOA',
    'adwoa  opoku',
    'desire',
    '0551234567',
    '055 123',
    '+233 55 123',
    '+233 (0) 55 123',
    '233551234567',
    '4567',
  ])('finds the batch by %j', async (q) => {
    expect(await listField('id', { q })).toEqual([matchingDraft.id]);
  });

  it.each(['%', '_', '\\', "'", 'Mensah Adwoa'])('finds nothing for %j', async (q) => {
    expect(await listField('id', { q })).toEqual([]);
  });

  it('forgets a recipient that a save removed', async () => {
    await saveDraft(vendor, matchingDraft, { stops: [] });

    expect(await listField('id', { q: 'Adwoa' })).toEqual([]);
  });
});

describe('paging', () => {
  it('returns each batch once, also when they share a timestamp', async () => {
    const drafts = await Promise.all(Array.from({ length: 4 }, () => createDraft(vendor)));

    const firstPage = await getPage({ limit: 2 });
    const secondPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(drafts.map(({ id }) => id).sort());
  });

  it('has no cursor on a full last page', async () => {
    await createDraft(vendor);

    expect((await getPage({ limit: 1 })).nextCursor).toBeNull();
  });

  it('is not shifted by a batch created between pages', async () => {
    const oldestDraft = await createDraft(vendor);
    server.clock.advance(1);
    await createDraft(vendor);
    const { nextCursor } = await getPage({ limit: 1 });
    server.clock.advance(1);
    await createDraft(vendor);

    expect(await listField('id', { cursor: nextCursor })).toEqual([oldestDraft.id]);
  });
});

describe('invalid parameters', () => {
  it.each([
    ['cursor', 'not-a-cursor'],
    ['limit', '0'],
    ['limit', '101'],
    ['period', 'tomorrow'],
    ['q', 'a\0b'],
  ])('refuses a %s of %j', async (path, value) => {
    const { body } = await vendor.client.get('/batches').query({ [path]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ path }] });
  });
});
