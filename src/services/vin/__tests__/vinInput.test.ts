import { normalizeVinInput, validateVin } from '../vinInput';

it('ignores case, spaces, dashes and invisible characters', () => {
  expect(normalizeVinInput('\u202a 5n1-at2mv0\u2013hc\u00a0800123\u200b\n')).toBe(
    '5N1AT2MV0HC800123',
  );
});

it.each([
  '1M8GDM9AXKP042788',
  '2HGFG1B86BH501831',
  'WDBTK75G94T028954',
  'YV1LS55A9X1598254',
  'JTDKB20U887718156',
  '4USCH7325WLE08333',
  '3VW2K7AJ9EM381173',
  '5FNRL38488B411196',
  'WBXPA73484WB26795',
])('accepts the check digit of %s', (vin) => {
  expect(validateVin(vin)).toEqual({ status: 'valid' });
});

it.each([
  ['', { status: 'empty' }],
  ['5N1AT2MV8HC800123', { status: 'check_digit_mismatch' }],
  ['5N1AT2MV0HC80012', { status: 'too_short', length: 16 }],
  ['5N1AT2MV0HC8001234', { status: 'too_long', length: 18 }],
  ['5N1#', { status: 'invalid_character', character: '#' }],
  ['5N1🚗', { status: 'invalid_character', character: '🚗' }],
  ['5NIOQ', { status: 'forbidden_letter', character: 'I', correction: '5N100' }],
])('reports the problem with "%s"', (input, expected) => {
  expect(validateVin(input)).toEqual(expected);
});
