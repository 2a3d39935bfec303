import { searchPlaces } from '../search';
import { createPlaceIndexLoader, PLACE_LIST_FRESH_MS } from './placeIndexLoader';

const osu = { name: 'Osu', category: 'neighbourhood', area: null, lat: 5.556, lng: -0.182 };
const bakery = { name: 'Adjoa Bakery', category: 'restaurant', area: 'Osu', lat: 5.56, lng: -0.18 };
const placeList = { items: [bakery], attribution: '© OpenStreetMap contributors', etag: '"1"' };

function createFiles() {
  const contents = new Map();
  return {
    readCacheFile: async (fileName) => contents.get(fileName) ?? null,
    writeCacheFile: async (fileName, text) => void contents.set(fileName, text),
  };
}

function createLoader({
  files = createFiles(),
  downloadPlaceList = jest.fn().mockResolvedValue(placeList),
} = {}) {
  const sources = { cityId: 'accra', bundledPlaces: [osu], files, downloadPlaceList };
  return { loader: createPlaceIndexLoader(sources), files, downloadPlaceList };
}

async function createFilesWithSavedList() {
  const { loader, files } = createLoader();
  await loader.loadIndex(true);
  return files;
}

const searchNames = (loader, query) =>
  searchPlaces(loader.getState().index, query).map((place) => place.name);

afterEach(() => jest.restoreAllMocks());

it('indexes the bundled places before loading', () => {
  expect(searchNames(createLoader().loader, 'Osu')).toEqual(['Osu']);
});

it('adds the downloaded places to the index', async () => {
  const { loader } = createLoader();

  await loader.loadIndex(true);

  expect(searchNames(loader, 'Adjoa')).toEqual(['Adjoa Bakery']);
});

it('indexes the saved list while offline', async () => {
  const { loader } = createLoader({ files: await createFilesWithSavedList() });

  await loader.loadIndex(false);

  expect(searchNames(loader, 'Adjoa')).toEqual(['Adjoa Bakery']);
});

it('revalidates the saved list with its ETag', async () => {
  const { loader, downloadPlaceList } = createLoader({ files: await createFilesWithSavedList() });

  await loader.loadIndex(true);

  expect(downloadPlaceList).toHaveBeenCalledWith('"1"');
});

it('keeps the saved list when the server reports no change', async () => {
  const files = await createFilesWithSavedList();
  const { loader } = createLoader({ files, downloadPlaceList: async () => null });

  await loader.loadIndex(true);

  expect(searchNames(loader, 'Adjoa')).toEqual(['Adjoa Bakery']);
});

it('downloads once for concurrent loads', async () => {
  const { loader, downloadPlaceList } = createLoader();

  await Promise.all([loader.loadIndex(true), loader.loadIndex(true)]);

  expect(downloadPlaceList).toHaveBeenCalledTimes(1);
});

it('revalidates after PLACE_LIST_FRESH_MS', async () => {
  const { loader, downloadPlaceList } = createLoader();
  await loader.loadIndex(true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + PLACE_LIST_FRESH_MS);

  await loader.loadIndex(true);

  expect(downloadPlaceList).toHaveBeenCalledTimes(2);
});

it('stops loading when the download fails', async () => {
  const { loader } = createLoader({ downloadPlaceList: jest.fn().mockRejectedValue(new Error()) });

  await loader.loadIndex(true);

  expect(loader.getState().isLoading).toBe(false);
});

it('retries a failed download on the next load', async () => {
  const downloadPlaceList = jest.fn().mockRejectedValueOnce(new Error());
  const { loader } = createLoader({
    downloadPlaceList: downloadPlaceList.mockResolvedValue(placeList),
  });
  await loader.loadIndex(true);

  await loader.loadIndex(true);

  expect(searchNames(loader, 'Adjoa')).toEqual(['Adjoa Bakery']);
});

it('downloads without an ETag when the saved file is truncated', async () => {
  const files = { ...createFiles(), readCacheFile: async () => '{"etag":"1","items":[{"na' };
  const { loader, downloadPlaceList } = createLoader({ files });

  await loader.loadIndex(true);

  expect(downloadPlaceList).toHaveBeenCalledWith(null);
});

it('indexes the downloaded list when the file cannot be written', async () => {
  const files = { ...createFiles(), writeCacheFile: jest.fn().mockRejectedValue(new Error()) };
  const { loader } = createLoader({ files });

  await loader.loadIndex(true);

  expect(searchNames(loader, 'Adjoa')).toEqual(['Adjoa Bakery']);
});

it('does not save a response that is not a place list', async () => {
  const files = { ...createFiles(), writeCacheFile: jest.fn() };
  const { loader } = createLoader({ files, downloadPlaceList: async () => ({ etag: '"2"' }) });

  await loader.loadIndex(true);

  expect(files.writeCacheFile).not.toHaveBeenCalled();
});
