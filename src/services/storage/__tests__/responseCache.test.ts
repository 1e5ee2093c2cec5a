import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import {
  buildIncompressibleText,
  getStoredBytes,
  limitStorage,
} from '../../../../test/deviceStorage';
import { clearResponseCache, createResponseCache } from '../responseCache';

const buildRecord = (key, text = 'text') => ({
  key,
  payload: { text },
  fetchedAt: '2027-01-08T12:00:00Z',
});

/** Four of these fit in the cache, and five do not. */
const LARGE_TEXT = buildIncompressibleText(680_000);

const createCache = (protectedKeys = []) => createResponseCache(() => new Set(protectedKeys));

async function writeLargeRecords(cache, keys) {
  for (const key of keys) await cache.write(buildRecord(key, LARGE_TEXT));
}

const listKeys = async (cache) => [...(await cache.listKeys())].sort();

it('reads any text back after a restart', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      await createCache().write(buildRecord('/a', text));

      expect(await createCache().read('/a')).toEqual(buildRecord('/a', text));
    }),
    { seed: 1 },
  );
});

it('reads nothing from storage when it is created', () => {
  jest.clearAllMocks();

  createCache();

  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
});

it('evicts the least recently used record', async () => {
  const cache = createCache();
  await writeLargeRecords(cache, ['/a', '/b', '/c', '/d']);
  await cache.read('/a');

  await writeLargeRecords(cache, ['/e']);

  expect(await listKeys(cache)).toEqual(['/a', '/c', '/d', '/e']);
});

it('keeps the order of use across a restart', async () => {
  await writeLargeRecords(createCache(), ['/a', '/b', '/c', '/d', '/a']);

  await writeLargeRecords(createCache(), ['/e']);

  expect(await listKeys(createCache())).toEqual(['/a', '/c', '/d', '/e']);
});

it('evicts protected records last', async () => {
  const cache = createCache(['/a', '/b']);

  await writeLargeRecords(cache, ['/a', '/b', '/c', '/d', '/e']);

  expect(await listKeys(cache)).toEqual(['/a', '/b', '/d', '/e']);
});

it('drops a new record rather than a protected one', async () => {
  const cache = createCache(['/a', '/b', '/c', '/d']);

  await writeLargeRecords(cache, ['/a', '/b', '/c', '/d', '/e']);

  expect(await listKeys(cache)).toEqual(['/a', '/b', '/c', '/d']);
});

it('never exceeds 4 MB during concurrent writes of multi-byte text', async () => {
  const cache = createCache();
  const text = LARGE_TEXT.slice(0, 400_000).replace(/[a-z]/g, (letter) =>
    String.fromCharCode(0x4e00 + letter.charCodeAt(0)),
  );
  limitStorage(4_000_000);

  await Promise.all([...'abcdefghijkl'].map((name) => cache.write(buildRecord(`/${name}`, text))));

  expect(await getStoredBytes()).toBeGreaterThan(3_400_000);
});

it('keeps the last of concurrent writes to one key', async () => {
  const cache = createCache();

  await Promise.all(['first', 'second'].map((text) => cache.write(buildRecord('/a', text))));

  expect((await cache.read('/a')).payload.text).toBe('second');
});

it('skips a record that Android could not read back', async () => {
  const cache = createCache();

  await cache.write(buildRecord('/a', buildIncompressibleText(1_600_000)));

  expect(await cache.read('/a')).toBeNull();
});

it.each(['{"trunc', '[["/a","large"]]', '[]'])('rebuilds the corrupt index %s', async (text) => {
  await writeLargeRecords(createCache(), ['/a', '/b', '/c', '/d']);
  await AsyncStorage.setItem('lotlantern.responseIndex', text);

  await writeLargeRecords(createCache(), ['/e']);

  expect(await listKeys(createCache())).toEqual(['/b', '/c', '/d', '/e']);
});

it.each(['{"key":"/a"}', 'q1ZKzs9LKcn', 'AAAA'])('removes the corrupt record %s', async (text) => {
  const cache = createCache();
  await AsyncStorage.setItem('lotlantern.response./a', text);

  expect(await cache.read('/a')).toBeNull();
  expect(await listKeys(cache)).toEqual([]);
});

it('uses the whole capacity again after it was cleared', async () => {
  const cache = createCache(['/a', '/b', '/c', '/d']);
  await writeLargeRecords(cache, ['/a', '/b', '/c', '/d']);
  await clearResponseCache();

  await writeLargeRecords(cache, ['/e', '/f']);

  expect(await listKeys(cache)).toEqual(['/e', '/f']);
});

it('works again after a failed write', async () => {
  const cache = createCache();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('I/O error'));
  await expect(cache.write(buildRecord('/a'))).rejects.toThrow('I/O error');

  await cache.write(buildRecord('/b'));

  expect(await listKeys(cache)).toEqual(['/b']);
});
