import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCORD, buildEntry, ROGUE, storeGarage, storeState } from '../../../test/factories/garage';
import storageFormat1 from '../../../test/fixtures/storageFormat1.json';
import { createResponseCache } from '../../services/storage/responseCache';
import { checklistStore } from '../checklistStore';
import { useGarage } from '../garageStore';
import { loadStores } from '../loadStores';
import { useRecentLookups } from '../recentLookupsStore';
import { useSettings } from '../settingsStore';
import { useToastStore } from '../toastStore';

// Phones hold data in this format, so the fixture never changes. A new format must migrate it.
describe('storage format 1', () => {
  beforeEach(async () => {
    await AsyncStorage.multiSet(
      Object.entries(storageFormat1).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
    await loadStores();
  });

  it.each([
    ['lotlantern.garage', useGarage],
    ['lotlantern.recentLookups', useRecentLookups],
    ['lotlantern.settings', useSettings],
    ['lotlantern.checklists', checklistStore.useStore],
  ])('loads all of %s', (key, useStore) => {
    expect(useStore.getState()).toEqual(storageFormat1[key].state);
    expect(useToastStore.getState().toast).toBeNull();
  });

  it('loads a cached response', async () => {
    const record = await createResponseCache(() => new Set()).read('/vin/5N1AT2MV0HC800123');

    expect(record.payload).toMatchObject({ year: 2017, make: 'Nissan', model: 'Rogue' });
  });
});

describe('a value with one invalid part', () => {
  it('keeps the other Garage entries, also after the next restart', async () => {
    const entries = [buildEntry(ROGUE), buildEntry(ACCORD)];
    await storeGarage([entries[0], { id: 'invalid', query: null }, entries[1]]);

    await loadStores();
    await loadStores();

    expect(useGarage.getState().entries).toEqual(entries);
  });

  it("keeps the other cars' ticks", async () => {
    const checkedItemIdsByVehicleId = { rogue: ['everyCar:vin'], accord: 7 };
    await storeState('lotlantern.checklists', { checkedItemIdsByVehicleId });

    await loadStores();

    expect(checklistStore.useStore.getState().checkedItemIdsByVehicleId.rogue).toEqual([
      'everyCar:vin',
    ]);
  });

  it('keeps the other recent lookups', async () => {
    const { lookups } = storageFormat1['lotlantern.recentLookups'].state;
    await storeState('lotlantern.recentLookups', { lookups: [7, ...lookups] });

    await loadStores();

    expect(useRecentLookups.getState().lookups).toEqual(lookups);
  });

  it('keeps the other settings', async () => {
    const settings = storageFormat1['lotlantern.settings'].state;
    await storeState('lotlantern.settings', { ...settings, milesPerYear: -1 });

    await loadStores();

    expect(useSettings.getState()).toEqual({ ...settings, milesPerYear: 12_000 });
  });
});
