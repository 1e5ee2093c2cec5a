import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseJson } from './parseJson';

export const RECORD_KEY_PREFIX = 'lotlantern.response.';
export const INDEX_KEY = 'lotlantern.responseIndex';

/** The punctuation and the digits of one entry in the stored index, rounded up. */
const INDEX_ENTRY_BYTES = 16;

/** The length of each record's text by its key, least recently used first. */
export type CacheIndex = Map<string, number>;

const storedIndexSchema = z.array(z.tuple([z.string(), z.number().nonnegative()])).catch([]);

export async function listRecordKeys(): Promise<Set<string>> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return new Set(
    storageKeys
      .filter((storageKey) => storageKey.startsWith(RECORD_KEY_PREFIX))
      .map((storageKey) => storageKey.slice(RECORD_KEY_PREFIX.length)),
  );
}

/** Makes `index` agree with the stored records. Records that it lacks count as the oldest. */
export async function reconcileIndex(index: CacheIndex): Promise<CacheIndex> {
  const keys = await listRecordKeys();
  const unlistedEntries: [string, number][] = [];
  for (const key of [...keys].filter((recordKey) => !index.has(recordKey))) {
    const text = await AsyncStorage.getItem(RECORD_KEY_PREFIX + key);
    unlistedEntries.push([key, text?.length ?? 0]);
  }
  return new Map([...unlistedEntries, ...[...index].filter(([key]) => keys.has(key))]);
}

/** A missing or corrupt index is rebuilt from the records. */
export async function readIndex(): Promise<CacheIndex> {
  const text = await AsyncStorage.getItem(INDEX_KEY);
  return reconcileIndex(new Map(storedIndexSchema.parse(parseJson(text ?? '[]'))));
}

export function markAsUsed(index: CacheIndex, key: string, textLength: number): void {
  index.delete(key);
  index.set(key, textLength);
}

/** Keys are percent-encoded URLs, so ASCII. Each is stored twice: for its row, and in the index. */
function getStoredBytes([key, textLength]: [string, number]): number {
  return RECORD_KEY_PREFIX.length + 2 * key.length + INDEX_ENTRY_BYTES + textLength;
}

export function getTotalBytes(index: CacheIndex): number {
  return [...index].reduce((sum, entry) => sum + getStoredBytes(entry), INDEX_KEY.length);
}

/** The least recently used keys that bring `index` down to `maxBytes`, with `protectedKeys` last. */
export function selectKeysToEvict(
  index: CacheIndex,
  maxBytes: number,
  protectedKeys: Set<string>,
): string[] {
  const candidates = [
    ...[...index].filter(([key]) => !protectedKeys.has(key)),
    ...[...index].filter(([key]) => protectedKeys.has(key)),
  ];
  const evictedKeys: string[] = [];
  let totalBytes = getTotalBytes(index);
  for (const entry of candidates) {
    if (totalBytes <= maxBytes) break;
    evictedKeys.push(entry[0]);
    totalBytes -= getStoredBytes(entry);
  }
  return evictedKeys;
}
