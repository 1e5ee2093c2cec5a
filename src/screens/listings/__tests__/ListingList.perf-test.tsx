import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { measureRenders } from 'reassure';
import { buildNumberedListings } from '../../../../test/factories/listings';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { AppProviders } from '../../../AppProviders';
import { ListingList } from '../ListingList';

it.each([20, 1000])('mounting %d loaded listings', async (listingCount) => {
  const services = createFakeServices();
  const listings = buildNumberedListings(listingCount);
  const state = { status: 'ready', listings, nextPageStatus: 'none', refresh: jest.fn() };

  await measureRenders(
    <ListingList state={state} bottomPadding={0}>
      <View />
    </ListingList>,
    {
      wrapper: ({ children }) => (
        <AppProviders services={services}>
          <NavigationContainer>{children}</NavigationContainer>
        </AppProviders>
      ),
      async scenario() {
        const cards = await screen.findAllByText(/ Car \d+$/);
        expect(cards.length).toBeLessThanOrEqual(12);
      },
    },
  );
});
