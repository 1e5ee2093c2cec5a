import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { limitStorage, restartOffline } from '../../../../test/deviceStorage';
import {
  ACCORD,
  buildEntries,
  buildEntry,
  FOCUS,
  OLD_DATE,
  readStoredEntries,
  ROGUE,
  storeGarage,
} from '../../../../test/factories/garage';
import { pressButton } from '../../../../test/pressButton';
import { renderGarage, renderWithReport } from '../../../../test/renderGarage';

describe('saving', () => {
  it('acceptance check 8: lists a car saved from a report, and refuses it a second time', async () => {
    await renderWithReport('Report', { vin: ROGUE.vin });

    await pressButton('Save to Garage');
    await pressButton('Saved in Garage');
    expect(await screen.findByText('This car is already in your Garage')).toBeOnTheScreen();
    await pressButton('Back');
    await userEvent.press(await screen.findByRole('tab', { name: 'Garage' }));

    expect(await screen.findByText('1 saved car')).toBeOnTheScreen();
    expect(screen.getByText(ROGUE.vin)).toBeOnTheScreen();
    expect(await screen.findByText('1 recall')).toBeOnTheScreen();
  });

  it('confirms a save with a toast and a haptic', async () => {
    const { haptics } = await renderWithReport('Report', ROGUE);

    await pressButton('Save to Garage');

    expect(await screen.findByText('Saved to your Garage')).toBeOnTheScreen();
    expect(haptics.play).toHaveBeenCalledWith('success');
  });

  it('refuses the 101st car', async () => {
    await storeGarage(buildEntries(100));
    await renderWithReport('Report', ROGUE, { isOnline: false });

    await pressButton('Save to Garage');

    expect(await screen.findByText(/Your Garage is full at 100 cars/)).toBeOnTheScreen();
  });

  it('tells the shopper when the save fails, and leaves the star empty', async () => {
    await renderWithReport('Report', ROGUE, { isOnline: false });
    limitStorage(0);

    await pressButton('Save to Garage');

    expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to Garage' })).toBeOnTheScreen();
  });

  it('keeps a saved car across a restart', async () => {
    await renderWithReport('Report', ROGUE);
    await pressButton('Save to Garage');
    await screen.findByText('Saved to your Garage');

    await restartOffline('Garage');

    expect(screen.getByText('2017 Nissan Rogue SV')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('leads from an empty Garage to Home', async () => {
    await renderGarage([]);
    expect(screen.getByText('Save a car from any report.')).toBeOnTheScreen();

    await pressButton('Look up a car');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it("shows an entry's details", async () => {
    const fields = { note: 'Call Sam', price: 17_900, mileage: 68_400, savedAt: OLD_DATE };

    await renderGarage([buildEntry(ACCORD, fields)]);

    const texts = ['No VIN', '$17,900 · 68,400 mi', '1 recall', 'Saved Jan 8, 2024', 'Call Sam'];
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  it('mounts only the first rows of 100', async () => {
    await renderGarage(buildEntries(100), { isOnline: false });

    expect(screen.getAllByText('No VIN').length).toBeLessThan(20);
  });
});

describe('deleting', () => {
  it('acceptance check 9: restores a swiped and deleted entry when Undo is pressed', async () => {
    const entry = buildEntry(ROGUE, { note: 'Call Sam', price: 13_450 });
    await renderGarage([entry], { isOnline: false });

    fireEvent(screen.getByText('2017 Nissan Rogue SV'), 'swipeableWillOpen');
    await pressButton('Delete');
    expect(await screen.findByText('Your Garage is empty')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(await screen.findByText('Call Sam')).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual([entry]);
  });

  it('deletes without the gesture', async () => {
    const { haptics } = await renderGarage([buildEntry(ROGUE)]);

    await pressButton('Delete 2017 Nissan Rogue');

    expect(await screen.findByText('Removed 2017 Nissan Rogue')).toBeOnTheScreen();
    expect(await readStoredEntries()).toEqual([]);
    expect(haptics.play).toHaveBeenCalledWith('warning');
  });

  it('restores two cars that were deleted in a row', async () => {
    const entries = [buildEntry(ROGUE), buildEntry(ACCORD), buildEntry(FOCUS)];
    await renderGarage(entries);
    await pressButton('Delete 2017 Nissan Rogue');
    await pressButton('Delete 2014 Ford Focus');
    await screen.findByText('Removed 2 cars');

    await pressButton('Undo');

    await waitFor(async () => expect(await readStoredEntries()).toEqual(entries));
  });

  it('keeps Undo on screen beside a later notice', async () => {
    await renderGarage([buildEntry(ROGUE), buildEntry(ACCORD)]);
    await pressButton('Delete 2017 Nissan Rogue');
    await screen.findByText('1 saved car');

    await pressButton('Compare');

    expect(await screen.findByText(/Save another car to compare/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
