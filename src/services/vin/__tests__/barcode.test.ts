import fc from 'fast-check';
import { PROPERTY_OPTIONS, validVins } from '../../../../test/factories/vins';
import { readVinFromBarcode } from '../barcode';

const REGISTRATION_HEADER =
  '@\n\t\rAAMVA36001005VH00670058RG01250037ZV01620042ZR02040015ZZ02190013';

it.each([
  ['a bare VIN', (vin) => vin],
  ['a leading I', (vin) => `I${vin}`],
  ['a trailing check character', (vin) => `${vin}8`],
  ['a trailing symbol as the check character', (vin) => `${vin}%`],
  ['a leading I and a check character', (vin) => `I${vin}K`],
  ['comma-separated fields', (vin) => `${vin},2019,CK10543,08,22,18,WBRTKD, AY0 C49 L84,8624, ,`],
  ['a delimited field', (vin) => `[)>\u001e06\u001dI${vin}\u001dP84512207\u001e\u0004`],
  ['a registration', (vin) => `${REGISTRATION_HEADER}VH\nVAD${vin}\nVAKHOND\nVAL18\r`],
  ['a registration without a line feed', (vin) => `${REGISTRATION_HEADER}VHVAD${vin}  \nVAKKIA`],
  ['a registration with a leading I', (vin) => `${REGISTRATION_HEADER}VH\nVADI${vin}\nVAKKIA`],
])('recovers any valid VIN from %s', (_, buildPayload) => {
  fc.assert(
    fc.property(validVins, (vin) => readVinFromBarcode(buildPayload(vin)) === vin),
    PROPERTY_OPTIONS,
  );
});

it('removes the leading I before mapping I to 1', () => {
  expect(readVinFromBarcode('IJHLRD77874C026456')).toBe('JHLRD77874C026456');
});

it('keeps the first character when the 18th is a check character', () => {
  expect(readVinFromBarcode('5NPEU46F96H0881188')).toBe('5NPEU46F96H088118');
});

it('returns a VIN whose check digit is wrong', () => {
  expect(readVinFromBarcode('1GNKVGKD1HJ263691,2017,CV14526')).toBe('1GNKVGKD1HJ263691');
});

it.each([
  ['a registration header', REGISTRATION_HEADER],
  ['a numeric code', '12345678901234567'],
  ['18 characters whose first 17 fail the check digit', 'X5NPEU46F96H088118'],
  ['a link', 'https://example.com/service'],
  ['nothing', ''],
])('finds no VIN in %s', (_, payload) => {
  expect(readVinFromBarcode(payload)).toBeNull();
});
