import { VEHICLE, VIN } from '../../../../test/factories/report';
import {
  buildQueryForYear,
  buildVehicleQuery,
  getVehicle,
  getVehicleId,
  vehicleQuerySchema,
} from '../vehicleQuery';

const SILVERADO = { year: 2019, make: 'Chevrolet', model: 'Silverado', series: '1500' };

it('keeps the VIN and the EPA id out of the vehicle', () => {
  expect(getVehicle({ ...VEHICLE, vin: VIN, fuelVehicleId: '38001' })).toEqual(VEHICLE);
});

it('drops nulls and foreign fields from a query', () => {
  const source = { ...VEHICLE, vin: VIN, series: null, section: 'fuel', fetchedAt: '2027-01-10' };

  expect(buildVehicleQuery(source)).toStrictEqual({ ...VEHICLE, vin: VIN });
});

it('carries the series and powertrain to another year, but not what describes one car', () => {
  const query = { ...SILVERADO, powertrain: 'diesel', vin: VIN, trim: 'LT', fuelVehicleId: '1' };

  expect(buildQueryForYear(query, 2021)).toEqual({
    ...SILVERADO,
    year: 2021,
    powertrain: 'diesel',
  });
});

it.each([
  ['pickup', 'pickup'],
  ['sedan', undefined],
])('carries the body style %s to another year as %s', (bodyStyle, expectedBodyStyle) => {
  expect(buildQueryForYear({ ...VEHICLE, bodyStyle }, 2018).bodyStyle).toBe(expectedBodyStyle);
});

it('identifies a car by its VIN', () => {
  expect(getVehicleId({ ...VEHICLE, vin: VIN })).toBe(VIN);
});

it('gives a decoded and a picked model without a VIN the same id', () => {
  const picked = { year: 2019, make: 'CHEVROLET', model: 'Silverado 1500' };

  expect(getVehicleId(picked)).toBe(getVehicleId(SILVERADO));
});

it("reads a link's numbers from text", () => {
  const parameters = { ...SILVERADO, year: '2019', displacementLiters: '5.3' };

  expect(vehicleQuerySchema.parse(parameters)).toEqual({ ...SILVERADO, displacementLiters: 5.3 });
});

it.each([{ year: 1980 }, { make: ' ' }, { vin: '5N1AT2MVOHC800123' }, { fuelVehicleId: '1e3' }])(
  'rejects %j',
  (fields) => {
    expect(vehicleQuerySchema.safeParse({ ...VEHICLE, ...fields }).success).toBe(false);
  },
);
