import { createMemoryStorage } from '@test/memoryStorage';

import { createResponseStorage } from './responseStorage';

async function saveAndReload(
  responses: [cacheKey: string, length: number, isEssential?: boolean][],
) {
  const storage = createMemoryStorage();
  const responseStorage = createResponseStorage(storage, 'vendor-1');
  responses.forEach(([cacheKey, length, isEssential = false], savedAt) => {
    responseStorage.setResponse(cacheKey, { data: 'x'.repeat(length), savedAt, isEssential });
  });
  await responseStorage.save();

  const reloaded = createResponseStorage(storage, 'vendor-1');
  await reloaded.load();
  return responses.map(([cacheKey]) => cacheKey).filter((cacheKey) => reloaded.getData(cacheKey));
}

describe('response storage', () => {
  it('evicts the oldest responses when the total is too long', async () => {
    expect(
      await saveAndReload([
        ['old', 800_000],
        ['newer', 800_000],
        ['newest', 800_000],
      ]),
    ).toEqual(['newer', 'newest']);
  });

  it('never evicts an essential response', async () => {
    expect(
      await saveAndReload([
        ['zones', 800_000, true],
        ['newer', 800_000],
        ['newest', 800_000],
      ]),
    ).toContain('zones');
  });

  it('does not store a response that Android could not read back', async () => {
    expect(await saveAndReload([['huge', 2_000_000]])).toEqual([]);
  });
});
