export const VIN_LENGTH = 17;
export const CHECK_DIGIT_INDEX = 8;

// The transliteration and weights of 49 CFR 565.15. A character's value is its index modulo 10.
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

export function calculateCheckDigit(vin: string): string {
  const sum = WEIGHTS.reduce(
    (total, weight, index) => total + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return '0123456789X'.charAt(sum % 11);
}

export function hasValidCheckDigit(vin: string): boolean {
  return vin[CHECK_DIGIT_INDEX] === calculateCheckDigit(vin);
}

/** Maps O and Q to 0, and I to 1. No VIN contains those letters. */
export function replaceForbiddenLetters(text: string): string {
  return text.replace(/[OQ]/g, '0').replace(/I/g, '1');
}

/**
 * Tells a VIN from other 17-character text, such as a word or a numeric id: it does not start
 * with 0, has a letter before the check digit, and ends in four digits.
 */
export function hasVinShape(text: string): boolean {
  return /^(?!0|[0-9]{8})[A-HJ-NPR-Z0-9]{13}[0-9]{4}$/.test(text);
}
