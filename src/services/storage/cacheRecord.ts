import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

export interface CacheRecord<Payload> {
  key: string;
  payload: Payload;
  fetchedAt: string;
}

const recordSchema = z.object({
  key: z.string(),
  payload: z.custom<object>((value) => typeof value === 'object' && value !== null),
  fetchedAt: z.string(),
});

/** Deflated JSON as Base64. The text is ASCII, so its length is its size in bytes. */
export function encodeRecord(record: CacheRecord<unknown>): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(record))), true));
}

/** Returns null if `text` is corrupt. */
export function decodeRecord(text: string): CacheRecord<unknown> | null {
  try {
    return recordSchema.parse(JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true)))));
  } catch {
    return null;
  }
}
