import { VIN } from '../../../test/factories/report';
import { useToastStore } from '../../store/toastStore';
import { linking } from '../linking';

const getTopRoute = (path) => linking.getStateFromPath(path).routes.at(-1);

it('opens a report above the tabs, so that Back leads Home', () => {
  const { routes } = linking.getStateFromPath(`/report?vin=${VIN}`);

  expect(routes.map((route) => route.name)).toEqual(['Tabs', 'Report']);
});

it('accepts a VIN in lower case', () => {
  expect(getTopRoute(`/report?vin=${VIN.toLowerCase()}`).params).toEqual({ vin: VIN });
});

it('converts the numbers of a vehicle link', () => {
  const route = getTopRoute('/report?year=2019&make=Ford&model=F-150&displacementLiters=2.7');

  expect(route.params).toEqual({
    year: 2019,
    make: 'Ford',
    model: 'F-150',
    displacementLiters: 2.7,
  });
});

it('ignores a model that a link pairs with a VIN', () => {
  expect(getTopRoute(`/report?vin=${VIN}&year=2021&make=Mazda&model=Mazda6`).params).toEqual({
    vin: VIN,
  });
});

it('opens a listing', () => {
  expect(getTopRoute('/listing/42')).toMatchObject({ name: 'ListingDetail', params: { id: '42' } });
});

it.each([
  '/no-such-page',
  '/report',
  '/report?vin=123',
  '/report?year=soon&make=Ford&model=F-150',
  '/report?vin=123&year=2019&make=Ford&model=F-150',
  '/listing/%E0%A4%A',
  '/checklist?make=Ford',
])('sends the malformed link %s Home with a message', (path) => {
  expect(getTopRoute(path).state.routes).toMatchObject([{ name: 'Home' }]);
  expect(useToastStore.getState().toast.message).toMatch(/That link didn't work/);
});
