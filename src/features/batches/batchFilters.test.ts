import { buildStopFields, OSU_PICKUP } from '@test/draftFixtures';
import { buildBatch } from '@test/fixtures';

import { buildDraft } from '@/store/slices/drafts/draft';

import { filterDrafts, isInPeriod, isSavedListCurrent, type ListFilter } from './batchFilters';

const TODAY = '2026-03-01';

const DRAFT = {
  ...buildDraft({
    pickup: OSU_PICKUP,
    stops: [buildStopFields({ recipientName: 'Ɔbenewaa Sɛkyi', recipientPhone: '+233551234567' })],
  }),
  reference: 'B-260301-0042',
  createdAt: '2026-03-01T08:00:00.000Z',
};

function isListed(filter: Partial<ListFilter>) {
  const fullFilter: ListFilter = { period: 'all', status: null, query: '', ...filter };
  return filterDrafts([DRAFT], fullFilter, TODAY).length === 1;
}

describe('isInPeriod', () => {
  it.each([
    ['2026-03-01T00:00:00.000Z', 'today', true],
    ['2026-02-28T23:59:59.999Z', 'today', false],
    ['2026-03-01T00:00:00.000Z', 'yesterday', false],
    ['2026-02-28T23:59:59.999Z', 'yesterday', true],
    ['2026-02-28T00:00:00.000Z', 'yesterday', true],
    ['2026-02-27T23:59:59.999Z', 'yesterday', false],
    ['2020-01-01T00:00:00.000Z', 'all', true],
  ] as const)('%s in %s is %s', (createdAt, period, expected) => {
    expect(isInPeriod(createdAt, period, TODAY)).toBe(expected);
  });
});

describe('filterDrafts', () => {
  it('lists a draft under the Draft status', () => {
    expect(isListed({ status: 'draft' })).toBe(true);
  });

  it('omits a draft under another status', () => {
    expect(isListed({ status: 'submitted' })).toBe(false);
  });

  it('omits a draft of another day', () => {
    expect(isListed({ period: 'yesterday' })).toBe(false);
  });

  it.each(['b-260301', '0042', 'obenewaa sek', 'SƐKYI', '055 123', '+233 (0) 55 123', '4567'])(
    'finds a draft by "%s"',
    (query) => {
      expect(isListed({ query })).toBe(true);
    },
  );

  it.each(['Kofi', '024', '%', '’'])('does not find a draft by "%s"', (query) => {
    expect(isListed({ query })).toBe(false);
  });
});

describe('isSavedListCurrent', () => {
  const yesterdayBatch = buildBatch({ createdAt: '2026-02-28T12:00:00.000Z' });

  it('rejects a Today list that holds yesterday’s batches', () => {
    expect(isSavedListCurrent([yesterdayBatch], 'today', TODAY)).toBe(false);
  });

  it('accepts a Yesterday list that holds yesterday’s batches', () => {
    expect(isSavedListCurrent([yesterdayBatch], 'yesterday', TODAY)).toBe(true);
  });

  it('rejects an empty list of one day, which cannot be dated', () => {
    expect(isSavedListCurrent([], 'today', TODAY)).toBe(false);
  });

  it('accepts an empty All Time list', () => {
    expect(isSavedListCurrent([], 'all', TODAY)).toBe(true);
  });
});
