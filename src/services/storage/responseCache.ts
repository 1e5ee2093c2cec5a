import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'lotlantern.response.';
const INDEX_KEY = `${KEY_PREFIX}index`;

/** Android gives AsyncStorage 6 MB in total. The remainder is for the Garage and settings. */
const MAX_CACHE_BYTES = 4_000_000;

export interface CacheRecord<Payload> {
  key: string;
  payload: Payload;
  fetchedAt: string;
}

export interface ResponseCache {
  read<Payload>(key: string): Promise<CacheRecord<Payload> | null>;
  write(record: CacheRecord<unknown>): Promise<void>;
}

/** Record sizes in bytes by key, least recently used first. */
type CacheIndex = Map<string, number>;

async function readIndex(): Promise<CacheIndex> {
  return new Map(JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? '[]'));
}

function moveToEnd(index: CacheIndex, key: string, size: number): void {
  index.delete(key);
  index.set(key, size);
}

function selectKeysToEvict(index: CacheIndex, protectedKeys: Set<string>): string[] {
  let excessBytes = [...index.values()].reduce((sum, size) => sum + size, 0) - MAX_CACHE_BYTES;
  const keys = [...index.keys()];
  return [
    ...keys.filter((key) => !protectedKeys.has(key)),
    ...keys.filter((key) => protectedKeys.has(key)),
  ].filter((key) => {
    const isEvicted = excessBytes > 0;
    excessBytes -= index.get(key) ?? 0;
    return isEvicted;
  });
}

export async function clearResponseCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}

/** Creates the cache without reading it. Keys from `getProtectedKeys` are evicted last. */
export function createResponseCache(getProtectedKeys: () => Set<string>): ResponseCache {
  let indexPromise: Promise<CacheIndex> | undefined;
  const getIndex = () => (indexPromise ??= readIndex());

  return {
    async read(key) {
      const text = await AsyncStorage.getItem(KEY_PREFIX + key);
      if (text === null) return null;
      moveToEnd(await getIndex(), key, text.length);
      return JSON.parse(text);
    },

    async write(record) {
      const index = await getIndex();
      const text = JSON.stringify(record);
      moveToEnd(index, record.key, text.length);
      const evictedKeys = selectKeysToEvict(index, getProtectedKeys());
      evictedKeys.forEach((key) => index.delete(key));
      await AsyncStorage.multiRemove(evictedKeys.map((key) => KEY_PREFIX + key));
      await AsyncStorage.multiSet([
        [INDEX_KEY, JSON.stringify([...index])],
        [KEY_PREFIX + record.key, text],
      ]);
    },
  };
}
