import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { getStoredBytes, limitStorage } from '../../../test/deviceStorage';
import { storeState } from '../../../test/factories/garage';
import { createResponseCache } from '../../services/storage/responseCache';
import { createPersistedStore } from '../createPersistedStore';
import { useToastStore } from '../toastStore';

const KEY = 'test.names';

const createStore = () =>
  createPersistedStore(
    { key: KEY, version: 1, schema: z.object({ names: z.array(z.string()) }) },
    { names: [] },
  );

const addName = (store, name) => store.update(({ names }) => ({ names: [...names, name] }));

async function readNamesAfterRestart() {
  const store = createStore();
  await store.load();
  return store.useStore.getState().names;
}

async function readBackups() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${KEY}.backup.`));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
}

const getToastMessage = () => useToastStore.getState().toast?.message;

it('keeps every one of concurrent updates across a restart', async () => {
  const store = createStore();

  await Promise.all(['a', 'b', 'c'].map((name) => addName(store, name)));

  expect(await readNamesAfterRestart()).toEqual(['a', 'b', 'c']);
});

it('keeps the stored state when an update comes before the load has finished', async () => {
  await storeState(KEY, { names: ['stored'] });
  const store = createStore();

  await Promise.all([store.load(), addName(store, 'new')]);

  expect(await readNamesAfterRestart()).toEqual(['stored', 'new']);
});

it('keeps the stored state when an update comes before any load', async () => {
  await storeState(KEY, { names: ['stored'] });

  await addName(createStore(), 'new');

  expect(await readNamesAfterRestart()).toEqual(['stored', 'new']);
});

it('does not overwrite a state that it could not read', async () => {
  await storeState(KEY, { names: ['stored'] });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'));

  expect(await addName(createStore(), 'new')).toBe(false);

  expect(await readNamesAfterRestart()).toEqual(['stored']);
});

describe.each([
  ['truncated JSON', '{"version":1,"state":{"names":["a'],
  ['a wrong shape', '{"version":1,"state":{"names":7}}'],
  ['a later format', '{"version":2,"state":{"names":["a"]}}'],
  ['no envelope', 'null'],
])('a stored value with %s', (_, text) => {
  beforeEach(() => AsyncStorage.setItem(KEY, text));

  it('is backed up once, and survives later saves', async () => {
    await addName(createStore(), 'new');

    expect(await readNamesAfterRestart()).toEqual(['new']);
    expect(await readBackups()).toEqual([text]);
  });

  it('is reported to the shopper', async () => {
    await createStore().load();

    expect(getToastMessage()).toMatch(/couldn't be read/);
  });

  it('stays in place if there is no space for its backup', async () => {
    limitStorage(await getStoredBytes());

    await addName(createStore(), 'new');

    expect(await AsyncStorage.getItem(KEY)).toBe(text);
  });
});

it('frees the response cache when it leaves no space for a save', async () => {
  const cache = createResponseCache(() => new Set());
  await cache.write({ key: '/recalls', payload: {}, fetchedAt: '2027-01-08T12:00:00Z' });
  limitStorage(await getStoredBytes());

  await addName(createStore(), 'new');

  expect(await readNamesAfterRestart()).toEqual(['new']);
});

it('tells the shopper about a failed write, and shows the unchanged state', async () => {
  const store = createStore();
  limitStorage(0);

  await addName(store, 'new');

  expect(getToastMessage()).toBe("Couldn't save that. Your phone may be out of space.");
  expect(store.useStore.getState().names).toEqual([]);
});

it('refuses a state that it could not read back', async () => {
  const store = createStore();
  await addName(store, 'valid');

  expect(await addName(store, 7)).toBe(false);

  expect(await readNamesAfterRestart()).toEqual(['valid']);
});
