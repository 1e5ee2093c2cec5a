import createLimit from 'p-limit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { t } from '../i18n';
import {
  readVersionedValue,
  type StorageFormat,
  writeVersionedValue,
} from '../services/storage/versionedValue';
import { showToast } from './toastStore';

export interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Reads the stored state. Rejects if the device's storage cannot be read. */
  load(): Promise<void>;
  /** Stores `reduce(state)`, then shows it. On failure it tells the shopper and returns false. */
  update(reduce: (state: State) => State): Promise<boolean>;
}

/**
 * Loads and updates run one at a time, and an update first loads the state if nothing has.
 * Zustand's `persist` middleware would instead overwrite a value that it has not read yet.
 */
export function createPersistedStore<State>(
  format: StorageFormat<State>,
  initialState: State,
): PersistedStore<State> {
  const useStore = create<State>(() => initialState);
  let isLoaded = false;
  const runExclusively = createLimit(1);

  async function readState(): Promise<void> {
    isLoaded = false;
    const { state, isCorrupt } = await readVersionedValue(format);
    if (isCorrupt) showToast({ message: t('common.storageCorrupt') });
    useStore.setState(state ?? initialState, true);
    isLoaded = true;
  }

  async function writeState(reduce: (state: State) => State): Promise<boolean> {
    try {
      if (!isLoaded) await readState();
      const nextState = reduce(useStore.getState());
      if (nextState !== useStore.getState()) await writeVersionedValue(format, nextState);
      useStore.setState(nextState, true);
      return true;
    } catch {
      showToast({ message: t('common.saveFailed') });
      return false;
    }
  }

  return {
    useStore,
    load: () => runExclusively(readState),
    update: (reduce) => runExclusively(writeState, reduce),
  };
}
