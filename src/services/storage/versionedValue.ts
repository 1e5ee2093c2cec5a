import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { parseJson } from './parseJson';
import { clearResponseCache } from './responseCache';

/** A value stored as `{version, state}` under its own AsyncStorage key. */
export interface StorageFormat<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
  /** Extracts the valid parts of a state that fails `schema`. */
  salvageSchema?: z.ZodType<State>;
}

export interface StoredValue<State> {
  /** Null if nothing is stored, or nothing could be salvaged. */
  state: State | null;
  isCorrupt: boolean;
}

/** An array schema that drops invalid items, for use in a `salvageSchema`. */
export function buildLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

/** Writes `text`. If that fails, frees the response cache's space and tries once more. */
async function writeText(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await clearResponseCache();
    await AsyncStorage.setItem(key, text);
  }
}

function parseState<State>(text: string, version: number, schema: z.ZodType<State>): State | null {
  const envelopeSchema = z.object({ version: z.literal(version), state: z.unknown() });
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  return schema.safeParse(envelope?.state).data ?? null;
}

/** An invalid value is copied to a backup key, and then replaced by its valid parts. */
export async function readVersionedValue<State>(
  format: StorageFormat<State>,
): Promise<StoredValue<State>> {
  const { key, version, schema, salvageSchema = schema } = format;
  const text = await AsyncStorage.getItem(key);
  if (text === null) return { state: null, isCorrupt: false };
  const state = parseState(text, version, schema);
  if (state !== null) return { state, isCorrupt: false };

  await writeText(`${key}.backup.${Date.now()}`, text);
  const salvagedState = parseState(text, version, salvageSchema);
  if (salvagedState === null) await AsyncStorage.removeItem(key);
  else await writeVersionedValue(format, salvagedState);
  return { state: salvagedState, isCorrupt: true };
}

/** Rejects a `state` that fails the schema, because the next start could not read it. */
export async function writeVersionedValue<State>(
  { key, version, schema }: StorageFormat<State>,
  state: State,
): Promise<void> {
  await writeText(key, JSON.stringify({ version, state: schema.parse(state) }));
}
