import { AUSTIN_LOCATION } from '../../../../test/factories/listings';
import { buildDeviceLocation, formatLocation, hasMoved, parsePostalCode } from '../searchLocation';

it.each([
  ['78704', '78704'],
  [' 02108 ', '02108'],
  ['78704-1234', '78704'],
  ['78704 1234', '78704'],
  ['787041234', '78704'],
  ['', null],
  ['7870', null],
  ['787041', null],
  ['K1A 0B1', null],
  ['７８７０４', null],
])('parses the postal code %j as %j', (text, expected) => {
  expect(parsePostalCode(text)).toBe(expected);
});

it.each([
  [{ lat: 30.25, lng: -97.78 }, false],
  [{ lat: 30.26, lng: -97.77 }, true],
])('counts a change from 30.24, -97.77 to %j as a move: %s', (coordinates, expected) => {
  expect(hasMoved(AUSTIN_LOCATION, coordinates)).toBe(expected);
});

it.each([
  [AUSTIN_LOCATION, 'Austin, TX 78704'],
  [buildDeviceLocation({ lat: 30.24, lng: -97.77 }), 'Near you'],
  [null, 'Not set'],
])('formats the location %j as %j', (location, expected) => {
  expect(formatLocation(location)).toBe(expected);
});
