import { screen } from '@testing-library/react-native';
import { restartOffline, waitForCachedRecords } from '../../test/deviceStorage';
import { OLD_DATE, ROGUE } from '../../test/factories/garage';
import { buildRecallsResponse } from '../../test/factories/report';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { createReportServices, waitUntilLoaded } from '../../test/reportScreen';
import { createListingServices } from '../screens/listings/__tests__/listingFixtures';

async function shareSavedCopy({ sharing }) {
  await screen.findAllByText(/^Saved on/);
  await waitUntilLoaded();
  await pressButton('Share');
  return sharing.shareText.mock.lastCall[0];
}

it.each(['Report', 'Checklist'])('dates a %s that is shared with old recalls', async (name) => {
  const services = createReportServices({
    '/recalls': buildRecallsResponse({ recalls: [], fetchedAt: OLD_DATE }),
  });
  await renderApp(services, name, ROGUE);

  expect(await shareSavedCopy(services)).toContain('Saved on Jan 8, 2024');
});

it('dates a listing that is shared from a saved copy', async () => {
  await renderApp(createListingServices(), 'ListingDetail', { id: 'rogue-sv' });
  await waitForCachedRecords(4);

  const services = await restartOffline('ListingDetail', { id: 'rogue-sv' });

  expect(await shareSavedCopy(services)).toMatch(/\nSaved on /);
});
