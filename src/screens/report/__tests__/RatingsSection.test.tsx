import { fireEvent, screen } from '@testing-library/react-native';
import { buildCrashRating, buildRatingsResponse } from '../../../../test/factories/report';
import {
  createReportServices,
  getTile,
  openReport,
  openSection,
} from '../../../../test/reportScreen';

const VARIANTS = [
  buildCrashRating({ overall: 3 }),
  buildCrashRating({ variantId: 2, label: 'SUV FWD', overall: 2 }),
];

function openRatings(fields) {
  const services = createReportServices({ '/ratings': buildRatingsResponse(fields) });
  return openReport(services, { section: 'ratings' });
}

it('shows the best match, and a test without stars as not rated', async () => {
  await openRatings({ variants: VARIANTS });

  expect(screen.getByRole('radio', { name: 'SUV AWD' })).toBeChecked();
  expect(screen.getAllByRole('img')[0]).toHaveAccessibleName('3 of 5 stars');
  expect(screen.getByText('Not rated')).toBeVisible();
});

it('keeps a chosen variant across tabs, and shows it on Overview', async () => {
  await openRatings({ variants: VARIANTS });

  fireEvent.press(screen.getByRole('radio', { name: 'SUV FWD' }));
  await openSection('Overview');

  expect(getTile('Crash rating')).toHaveTextContent(/2 of 5 overall.*SUV FWD/);
  await openSection('Crash');
  expect(screen.getAllByRole('img')[0]).toHaveAccessibleName('2 of 5 stars');
});

it('shows stars from before 2011 by seat, as not comparable', async () => {
  const variants = [buildCrashRating({ overall: null, frontal: null, side: null })];

  await openRatings({ variants, usesPre2011Scale: true });

  expect(screen.getByText(/aren't comparable with those of later cars/)).toBeVisible();
  expect(screen.getByText('Frontal: driver')).toBeVisible();
  expect(screen.queryByText('Overall rating')).toBeNull();
});

it('says that an untested model is not rated', async () => {
  await openRatings({ variants: [] });

  expect(screen.getByRole('heading', { name: 'Not rated' })).toBeVisible();
});
