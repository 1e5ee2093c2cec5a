import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCORD,
  buildEntries,
  buildEntry,
  FOCUS,
  ROGUE,
  storeGarage,
} from '../../../test/factories/garage';
import { removeEntryWithUndo } from '../garageRemoval';
import { addGarageEntry, garageStore, useGarage } from '../garageStore';
import { hideToast, showToast, useToastStore } from '../toastStore';

const ENTRIES = [
  buildEntry(ROGUE, { note: 'Rogue note', price: 13_450 }),
  buildEntry(ACCORD, { note: 'Accord note', mileage: 68_400 }),
  buildEntry(FOCUS, { hasNewRecall: true }),
];

async function loadGarage(entries) {
  await storeGarage(entries);
  await garageStore.load();
}

const getEntries = () => useGarage.getState().entries;

function pressUndo() {
  const { actionToast } = useToastStore.getState();
  hideToast(actionToast);
  return actionToast.action.onPress();
}

describe('saving', () => {
  it.each([
    ['the same VIN', 'duplicate', ROGUE, { ...ROGUE, trim: 'SL' }],
    ['the same model without a VIN', 'duplicate', ACCORD, { ...ACCORD, make: 'HONDA' }],
    ['another VIN of the model', 'saved', ROGUE, { ...ROGUE, vin: '5N1AT2MV0HC800999' }],
    ['the model of a saved VIN', 'saved', ROGUE, { ...ROGUE, vin: null }],
    ['another year', 'saved', ACCORD, { ...ACCORD, year: 2019 }],
  ])('treats %s as %s', async (_, outcome, savedQuery, query) => {
    await loadGarage([buildEntry(savedQuery)]);

    expect(await addGarageEntry(query)).toBe(outcome);
  });

  it('saves a car once on a double press', async () => {
    await loadGarage([]);

    const outcomes = await Promise.all([addGarageEntry(ROGUE), addGarageEntry(ROGUE)]);

    expect(outcomes).toEqual(['saved', 'duplicate']);
  });

  it('saves the 100th car and refuses the 101st', async () => {
    await loadGarage(buildEntries(99));

    expect([await addGarageEntry(ROGUE), await addGarageEntry(ACCORD)]).toEqual(['saved', 'full']);
  });

  it("treats a listing's price of 0 as unknown", async () => {
    await loadGarage([]);

    await addGarageEntry(ROGUE, { price: 0, mileage: 0 });

    expect(getEntries()[0]).toMatchObject({ price: null, mileage: 0 });
  });
});

describe('Undo', () => {
  it.each([[[0]], [[1]], [[2]], [[0, 1]], [[1, 0]], [[2, 0]], [[1, 2, 0]]])(
    'restores the entries at %j whole and in their positions',
    async (indexes) => {
      await loadGarage(ENTRIES);
      for (const index of indexes) await removeEntryWithUndo(ENTRIES[index].id);

      await pressUndo();

      expect(getEntries()).toEqual(ENTRIES);
    },
  );

  it('leaves out a removal whose Undo has expired', async () => {
    await loadGarage(ENTRIES);
    await removeEntryWithUndo(ENTRIES[0].id);
    hideToast();
    await removeEntryWithUndo(ENTRIES[1].id);

    await pressUndo();

    expect(getEntries()).toEqual([ENTRIES[1], ENTRIES[2]]);
  });

  it('restores the entry when the Garage has filled up meanwhile', async () => {
    const entries = [...ENTRIES, ...buildEntries(97)];
    await loadGarage(entries);
    await removeEntryWithUndo(ENTRIES[1].id);
    await addGarageEntry({ year: 2021, make: 'Mazda', model: 'Mazda6' });
    showToast({ message: 'Saved to your Garage' });

    await pressUndo();
    await garageStore.load();

    expect(getEntries().slice(1)).toEqual(entries);
  });

  it('replaces a copy of the car that was saved again meanwhile', async () => {
    await loadGarage(ENTRIES);
    await removeEntryWithUndo(ENTRIES[1].id);
    await addGarageEntry(ACCORD);

    await pressUndo();

    expect(getEntries()).toEqual(ENTRIES);
  });

  it('is offered again when the restore could not be written', async () => {
    await loadGarage(ENTRIES);
    await removeEntryWithUndo(ENTRIES[1].id);
    const error = new Error('I/O error');
    AsyncStorage.setItem.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await pressUndo();

    await pressUndo();

    expect(getEntries()).toEqual(ENTRIES);
  });
});
