import { screen, userEvent } from '@testing-library/react-native';
import { measureRenders } from 'reassure';
import { VIN } from '../../../../test/factories/report';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { AppProviders } from '../../../AppProviders';
import { VinCard } from '../VinCard';

it('typing a VIN', async () => {
  const services = createFakeServices();

  const { meanCount } = await measureRenders(<VinCard onSubmit={jest.fn()} />, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    scenario: () => userEvent.type(screen.getByLabelText('Enter a VIN'), VIN),
  });

  // The mount, the focus, 17 characters and the blur.
  expect(meanCount).toBe(20);
});
