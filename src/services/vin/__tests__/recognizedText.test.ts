import fc from 'fast-check';
import { PROPERTY_OPTIONS, validVins } from '../../../../test/factories/vins';
import { readVinsFromText } from '../recognizedText';

const VIN = '5N1AT2MV0HC800123';

it.each([
  ['a label', (vin) => `GVWR 4678 LBS GAWR FRONT 2381\nV.I.N.: ${vin} TYPE: MPV\n04/17`],
  ['a label without a space', (vin) => `VIN${vin}`],
  ['asterisks', (vin) => `*${vin}*`],
  ['O and I in place of 0 and 1', (vin) => `VIN ${vin.replace(/0/g, 'O').replace(/1/g, 'I')}`],
])('recovers any valid VIN from text with %s', (_, buildText) => {
  fc.assert(
    fc.property(validVins, (vin) => expect(readVinsFromText(buildText(vin))).toEqual([vin])),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['Q for 0', '5N1AT2MVQHC8QQ123'],
  ['a lower-case l for 1', '5NlAT2MV0HC800l23'],
  ['lower case throughout', 'example.com/used/5n1at2mv0hc800123'],
  ['a misread label', 'V1N5N1AT2MV0HC800123'],
  ['spaces', 'VIN 5N1 AT2MV0 HC800123 MPV'],
  ['a space after each character', '5 N 1 A T 2 M V 0 H C 8 0 0 1 2 3'],
  ['a line break', '5N1AT2MV0HC\n800123'],
  ['a letter in the serial number', '5N1AT2MV0HC80D1Z3'],
  ['a letter as the check digit', '5N1AT2MVDHC800123'],
])('reads a VIN with %s', (_, text) => {
  expect(readVinsFromText(text)).toEqual([VIN]);
});

it('joins a serial number that looks like a year', () => {
  expect(readVinsFromText('1FTEW1CP9FFA0 2001')).toEqual(['1FTEW1CP9FFA02001']);
});

it('does not try look-alikes in positions that allow letters', () => {
  expect(readVinsFromText('SN1AT2MV0HCB00123')).toEqual(['SN1AT2MV0HCB00123']);
});

it('keeps the Z that European VINs have in place of a check digit', () => {
  expect(readVinsFromText('WVWZZZ1JZ3W386752')).toEqual(['WVWZZZ1JZ3W386752']);
});

it('joins a split VIN with a wrong check digit when it fills its line', () => {
  expect(readVinsFromText('VIN: 5N1 AT2MV8 HC800123\nMPV')).toEqual(['5N1AT2MV8HC800123']);
});

it.each([
  ['axle weights', 'FRONT 2072 REAR 2116'],
  ['axle weights without spaces', 'GAWRFRONT11652565'],
  ['weights with units', '1320KG 2910LBS 2350'],
  ['a model with its year and mileage', 'CAMRY LE 2017 123456'],
  ['a VIN inside a longer token', `AB${VIN}CD`],
  ['a label before a partial VIN', 'VIN5N1AT2MV0H8001'],
  ['a run that fails the check digit beside other text', '5N1AT2MV8 HC800123 040'],
  ['a token with a misread lower-case letter', '5N1AT2MVeHC800123'],
  ['a long word', 'TELECOMMUNICATION'],
  ['a number', '12345678901234567'],
])('finds no VIN in %s', (_, text) => {
  expect(readVinsFromText(text)).toEqual([]);
});
