import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearResponseCache } from './responseCache';

/** A value stored as `{version, state}` under its own AsyncStorage key. */
export interface StorageFormat<State> {
  key: string;
  version: number;
  schema: z.ZodType<State>;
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

/** Returns the stored state, or null if there is none. An invalid value moves to a backup key. */
export async function readVersionedValue<State>({
  key,
  version,
  schema,
}: StorageFormat<State>): Promise<State | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  try {
    return z.object({ version: z.literal(version), state: schema }).parse(JSON.parse(text))
      .state as State;
  } catch {
    await writeText(`${key}.backup.${Date.now()}`, text);
    await AsyncStorage.removeItem(key);
    return null;
  }
}

export function writeVersionedValue<State>(
  { key, version }: StorageFormat<State>,
  state: State,
): Promise<void> {
  return writeText(key, JSON.stringify({ version, state }));
}
