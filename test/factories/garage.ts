import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildGarageEntry } from '../../src/services/garage/garageEntry';
import { buildRecall, buildRecallsResponse, VEHICLE, VIN } from './report';

export const ROGUE = { ...VEHICLE, vin: VIN };
export const ACCORD = { year: 2018, make: 'Honda', model: 'Accord' };
export const FOCUS = { year: 2014, make: 'Ford', model: 'Focus' };

export const OLD_DATE = '2024-01-08T12:00:00.000Z';

/** An entry whose check, with one recall, is not due. */
export const buildEntry = (query, fields = {}) => ({
  ...buildGarageEntry(query, {}),
  lastRecallCount: 1,
  lastCheckedAt: new Date().toISOString(),
  ...fields,
});

export const buildEntries = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    buildEntry({ year: 2020, make: 'Make', model: `Model ${index}` }, fields),
  );

export const buildRecallsOfCount = (count, fields = {}) =>
  buildRecallsResponse({
    recalls: Array.from({ length: count }, (_, index) =>
      buildRecall({ campaignId: `21V00${index}` }),
    ),
    ...fields,
  });

export function storeState(key, state) {
  return AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));
}

export function storeGarage(entries) {
  return storeState('lotlantern.garage', { entries });
}

export async function readStoredEntries() {
  return JSON.parse(await AsyncStorage.getItem('lotlantern.garage')).state.entries;
}
