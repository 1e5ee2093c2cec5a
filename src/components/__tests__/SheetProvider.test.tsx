import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { renderApp } from '../../../test/renderApp';

async function openSheet() {
  await renderApp(createFakeServices());
  await userEvent.press(screen.getByRole('button', { name: 'Where is it?' }));
}

it('hides the screen from screen readers while a sheet is open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Check this car' })).not.toBeOnTheScreen();
});

it('exposes the screen again when the sheet closes', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Check this car' })).toBeOnTheScreen();
});
