import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { limitStorage } from '../../../../test/deviceStorage';
import {
  ACCORD,
  buildEntry,
  FOCUS,
  readStoredEntries,
  ROGUE,
} from '../../../../test/factories/garage';
import { pressButton } from '../../../../test/pressButton';
import { renderGarage } from '../../../../test/renderGarage';
import * as entryStatus from '../EntryStatus';

async function openDetails(entries = [buildEntry(ROGUE)]) {
  await renderGarage(entries, { isOnline: false });
  await pressButton('Add a note or price for 2017 Nissan Rogue');
}

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

it('saves the note, the price and the mileage', async () => {
  await openDetails();
  fillField('Note', 'Call Sam');
  fillField('Asking price', '$13,450');
  fillField('Mileage (mi)', '74,210');

  await pressButton('Save');

  expect(await screen.findByText('$13,450 · 74,210 mi')).toBeOnTheScreen();
  expect(await readStoredEntries()).toMatchObject([{ note: 'Call Sam', price: 13_450 }]);
});

it('stops the note at 500 characters', async () => {
  await openDetails();
  fillField('Note', 'a'.repeat(498));

  await userEvent.type(screen.getByLabelText('Note'), 'bcd');

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

it('shows an invalid price inline, and keeps the typed note', async () => {
  await openDetails();
  fillField('Note', 'Call Sam');
  fillField('Asking price', '0');

  await pressButton('Save');

  expect(screen.getByText('Enter a number from $100 to $5,000,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call Sam');
});

it('keeps the typed note when the save fails', async () => {
  await openDetails();
  fillField('Note', 'Call Sam');
  limitStorage(0);

  await pressButton('Save');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call Sam');
});

it('closes without a question when nothing changed', async () => {
  await openDetails();

  await pressButton('Close');

  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.queryByText(/Discard/)).toBeNull();
});

it('keeps the typed note when the shopper chooses to keep editing', async () => {
  await openDetails();
  fillField('Note', 'Call Sam');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call Sam');
});

it('forgets a discarded note', async () => {
  await openDetails();
  fillField('Note', 'Call Sam');

  await pressButton('Close');
  await pressButton('Discard');
  await pressButton(/Add a note or price/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

it('renders one row when one note is edited', async () => {
  const renderStatus = jest.spyOn(entryStatus, 'EntryStatus');
  await renderGarage([buildEntry(ACCORD), buildEntry(ROGUE), buildEntry(FOCUS)], {
    isOnline: false,
  });
  renderStatus.mockClear();

  await pressButton('Add a note or price for 2017 Nissan Rogue');
  await userEvent.type(screen.getByLabelText('Note'), 'Call Sam');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());

  expect(renderStatus.mock.calls.map(([{ entry }]) => entry.note)).toEqual(['Call Sam']);
});
