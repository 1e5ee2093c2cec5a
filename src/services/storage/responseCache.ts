import AsyncStorage from '@react-native-async-storage/async-storage';
import createLimit from 'p-limit';
import {
  type CacheIndex,
  getTotalBytes,
  INDEX_KEY,
  listRecordKeys,
  markAsUsed,
  readIndex,
  reconcileIndex,
  RECORD_KEY_PREFIX,
  selectKeysToEvict,
} from './cacheIndex';
import { type CacheRecord, decodeRecord, encodeRecord } from './cacheRecord';

/** Android gives AsyncStorage 6 MB in total. The remainder is for the Garage and settings. */
const MAX_CACHE_BYTES = 4_000_000;
/** Android cannot read back a row of over 2 MB. */
const MAX_RECORD_BYTES = 1_000_000;

export interface ResponseCache {
  /** Returns null if there is no record. A corrupt record is removed. */
  read<Payload>(key: string): Promise<CacheRecord<Payload> | null>;
  /** Stores `record`, unless it is oversized or could only fit by evicting protected records. */
  write(record: CacheRecord<unknown>): Promise<void>;
  listKeys(): Promise<Set<string>>;
}

function removeRecords(keys: Iterable<string>): Promise<void> {
  return AsyncStorage.multiRemove([...keys].map((key) => RECORD_KEY_PREFIX + key));
}

export async function clearResponseCache(): Promise<void> {
  await AsyncStorage.removeItem(INDEX_KEY);
  const keys = await listRecordKeys();
  if (keys.size > 0) await removeRecords(keys);
}

/** Creates the cache without reading it. Keys from `getProtectedKeys` are evicted last. */
export function createResponseCache(getProtectedKeys: () => Set<string>): ResponseCache {
  const runExclusively = createLimit(1);
  let currentIndex: CacheIndex | undefined;
  const getIndex = async () => (currentIndex ??= await readIndex());

  async function readRecord(key: string): Promise<CacheRecord<unknown> | null> {
    const text = await AsyncStorage.getItem(RECORD_KEY_PREFIX + key);
    if (text === null) return null;
    const record = decodeRecord(text);
    if (record) markAsUsed(await getIndex(), key, text.length);
    else await removeRecords([key]);
    return record;
  }

  /** Evicts until a record of `textLength` fits, and returns the index to store with it. */
  async function allocateRecord(key: string, textLength: number): Promise<CacheIndex> {
    let index = new Map(await getIndex());
    markAsUsed(index, key, textLength);
    if (getTotalBytes(index) <= MAX_CACHE_BYTES) return index;
    // `clearResponseCache` and corrupt records leave entries that take no space.
    index = await reconcileIndex(index);
    markAsUsed(index, key, textLength);
    const evictedKeys = selectKeysToEvict(index, MAX_CACHE_BYTES, getProtectedKeys());
    evictedKeys.forEach((evictedKey) => index.delete(evictedKey));
    if (evictedKeys.length > 0) await removeRecords(evictedKeys);
    return index;
  }

  async function writeRecord(record: CacheRecord<unknown>): Promise<void> {
    const text = encodeRecord(record);
    if (text.length > MAX_RECORD_BYTES) return;
    const index = await allocateRecord(record.key, text.length);
    const rows: [string, string][] = [[INDEX_KEY, JSON.stringify([...index])]];
    if (index.has(record.key)) rows.push([RECORD_KEY_PREFIX + record.key, text]);
    await AsyncStorage.multiSet(rows);
    currentIndex = index;
  }

  return {
    read: <Payload>(key: string) =>
      runExclusively(readRecord, key) as Promise<CacheRecord<Payload> | null>,
    write: (record) => runExclusively(writeRecord, record),
    listKeys: () => runExclusively(listRecordKeys),
  };
}
