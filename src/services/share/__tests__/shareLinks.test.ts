import { VEHICLE, VIN } from '../../../../test/factories/report';
import { buildListingLink, buildReportLink } from '../shareLinks';

beforeEach(() => {
  process.env.EXPO_PUBLIC_WEB_URL = 'https://cars.example/';
});

it('links to a report by its VIN alone', () => {
  expect(buildReportLink({ ...VEHICLE, vin: VIN })).toBe(`https://cars.example/report?vin=${VIN}`);
});

it('keeps the hints in a link without a VIN', () => {
  const query = { year: 2019, make: 'Chevrolet', model: 'Silverado', series: '1500' };

  expect(buildReportLink(query)).toBe(
    'https://cars.example/report?make=Chevrolet&model=Silverado&series=1500&year=2019',
  );
});

it('encodes the characters of a model name', () => {
  expect(buildReportLink({ year: 2010, make: 'Chrysler', model: 'Town & Country' })).toContain(
    'model=Town%20%26%20Country',
  );
});

it('gives no link without a web address', () => {
  process.env.EXPO_PUBLIC_WEB_URL = '';

  expect(buildListingLink('42')).toBeNull();
});
