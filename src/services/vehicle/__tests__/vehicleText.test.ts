import { VEHICLE } from '../../../../test/factories/report';
import { formatVehicleSpecs } from '../vehicleSpecs';
import {
  formatModelName,
  formatShortVehicleTitle,
  formatVehicleTitleWithTrim,
} from '../vehicleText';

it.each([
  ['Silverado', '1500', 'Silverado 1500'],
  ['Silverado 1500', '1500', 'Silverado 1500'],
  ['Camry', 'ASV50L/GSV50L', 'Camry'],
  ['Civic', null, 'Civic'],
])('names the model %s of series %s', (model, series, expectedName) => {
  expect(formatModelName({ model, series })).toBe(expectedName);
});

it.each([
  ['SV', '2017 Nissan Rogue SV'],
  ['S/SV/SL', '2017 Nissan Rogue'],
  [null, '2017 Nissan Rogue'],
])('titles a vehicle of trim %s', (trim, expectedTitle) => {
  expect(formatVehicleTitleWithTrim({ ...VEHICLE, trim })).toBe(expectedTitle);
});

it.each([
  [VEHICLE, 'SV · 2.5L 4-cyl · AWD'],
  [{ cabType: 'crew', displacementLiters: 3, powertrain: 'diesel' }, 'Crew cab · 3.0L · Diesel'],
  [{ trim: 'XLE Hybrid', powertrain: 'hybrid' }, 'XLE Hybrid'],
  [{}, ''],
])('lists the specs of %j', (vehicle, expectedSpecs) => {
  expect(formatVehicleSpecs(vehicle)).toBe(expectedSpecs);
});

it.each([
  [40, '2019 Chevrolet Silverado 1500 LT'],
  [30, '2019 Chevrolet Silverado 1500'],
  [26, '2019 Silverado 1500'],
])('keeps the model in a title of at most %d characters', (maxLength, expected) => {
  const vehicle = { year: 2019, make: 'Chevrolet', model: 'Silverado', series: '1500', trim: 'LT' };

  expect(formatShortVehicleTitle(vehicle, maxLength)).toBe(expected);
});
