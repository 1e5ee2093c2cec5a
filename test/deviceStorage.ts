import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { listRecordKeys } from '../src/services/storage/cacheIndex';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { createFakeServices } from './fakes/fakeServices';
import { renderApp } from './renderApp';

const writeRows = AsyncStorage.multiSet.getMockImplementation();

afterEach(() => AsyncStorage.multiSet.mockImplementation(writeRows));

const countBytes = (rows) =>
  rows.reduce((sum, [key, text]) => sum + Buffer.byteLength(key) + Buffer.byteLength(text), 0);

/** Text that takes about 4/3 of `byteCount` in the response cache. */
export function buildIncompressibleText(byteCount) {
  return createHash('shake256', { outputLength: byteCount }).digest('base64');
}

async function readRows() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

export async function getStoredBytes() {
  return countBytes(await readRows());
}

/** For the rest of the test, a write fails if it would take the storage over `maxBytes`. */
export function limitStorage(maxBytes) {
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    const nextRows = new Map([...(await readRows()), ...rows]);
    if (countBytes([...nextRows]) > maxBytes) throw new Error('database or disk is full');
    return writeRows(rows);
  });
}

export function waitForCachedRecords(count) {
  return waitFor(async () => expect((await listRecordKeys()).size).toBe(count), {
    timeout: 50_000,
  });
}

/** Restarts the app without a connection, and returns its services. */
export async function restartOffline(name, params = undefined) {
  screen.unmount();
  const services = createFakeServices({ network: createFakeNetwork(false) });
  await renderApp(services, name, params);
  return services;
}
