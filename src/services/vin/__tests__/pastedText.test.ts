import fc from 'fast-check';
import { PROPERTY_OPTIONS, validVins } from '../../../../test/factories/vins';
import { findVinsInPastedText, getPastedText } from '../pastedText';

const VIN = '5N1AT2MV0HC800123';
const OTHER_VIN = '2HKRW1H56JH512846';

it.each([
  ['an ad', (vin) => `2017 Rogue SV, 74,210 mi, $13,450.\nVIN#${vin}. Call 512 555 0142`],
  ['a path', (vin) => `https://example.com/used-2017-nissan-rogue-${vin.toLowerCase()}/`],
  ['a query', (vin) => `https://example.com/car?id=12345678901234567&vin=${vin}&ref=mail`],
  ['an encoded link', (vin) => `https://example.com/out?to=https%3A%2F%2Fa.example%2F${vin}%3Fa`],
  ['a file name', (vin) => `window_sticker_${vin}_2.pdf`],
])('recovers any valid VIN from %s', (_, buildText) => {
  fc.assert(
    fc.property(validVins, (vin) => expect(findVinsInPastedText(buildText(vin))).toEqual([vin])),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['each of several VINs once', `${VIN} or ${OTHER_VIN} (${VIN})`, [VIN, OTHER_VIN]],
  ['a VIN with spaces and dashes', '5n1 at2mv0-hc800123', [VIN]],
  ['a lower-case VIN that is split into letters', 'jtd kb20u8 87718156', ['JTDKB20U887718156']],
  ['a VIN with an O, unchanged', 'VIN: 5N1AT2MVOHC800123, clean title', ['5N1AT2MVOHC800123']],
  ['a VIN with a wrong check digit', 'VIN 5N1AT2MV8HC800123 in stock', ['5N1AT2MV8HC800123']],
  ['a lone VIN that lacks a character', ' 5N1AT2MV0HC80012\n', ['5N1AT2MV0HC80012']],
  ['nothing in an ad without a VIN', '2017 Ford F150 12345 miles, call 5125550142', []],
  ['nothing in a short title', 'Civic EX 2017 123456', []],
])('finds %s', (_, text, expected) => {
  expect(findVinsInPastedText(text)).toEqual(expected);
});

it.each([
  ['an 18th typed character is typing', VIN, `${VIN}4`, null],
  ['a VIN with spaces is typing', '', '5N1 AT2MV0 HC800123', null],
  ['a paste after typed text is the pasted part', '5N1', `5N1${OTHER_VIN}`, OTHER_VIN],
  ['a paste over typed text is the whole text', '5N1', `${VIN} for sale`, `${VIN} for sale`],
])('%s', (_, previousText, nextText, expected) => {
  expect(getPastedText(previousText, nextText)).toBe(expected);
});
