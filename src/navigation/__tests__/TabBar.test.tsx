import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { renderApp } from '../../../test/renderApp';

it('selects the tab that is pressed', async () => {
  await renderApp(createFakeServices());

  await userEvent.press(screen.getByRole('tab', { name: 'Garage' }));

  expect(screen.getByRole('tab', { name: 'Garage' })).toBeSelected();
});
