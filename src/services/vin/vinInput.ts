import { hasValidCheckDigit, replaceForbiddenLetters, VIN_LENGTH } from './vinFormat';

export type VinValidation =
  | { status: 'valid' | 'check_digit_mismatch' | 'empty' }
  | { status: 'too_short' | 'too_long'; length: number }
  | { status: 'forbidden_letter'; character: string; correction: string }
  | { status: 'invalid_character'; character: string };

/** Whitespace, dashes, and the invisible formatting characters that copied text can carry. */
const IGNORED_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060-]/g;

export function normalizeVinInput(text: string): string {
  return text.replace(IGNORED_PATTERN, '').toUpperCase();
}

/** Validates `input`, which is the result of `normalizeVinInput`. */
export function validateVin(input: string): VinValidation {
  const invalidCharacter = input.match(/[^A-Z0-9]/u)?.[0];
  if (invalidCharacter) return { status: 'invalid_character', character: invalidCharacter };

  const character = input.match(/[IOQ]/)?.[0];
  if (character) {
    return { status: 'forbidden_letter', character, correction: replaceForbiddenLetters(input) };
  }

  const { length } = input;
  if (length === 0) return { status: 'empty' };
  if (length < VIN_LENGTH) return { status: 'too_short', length };
  if (length > VIN_LENGTH) return { status: 'too_long', length };
  return { status: hasValidCheckDigit(input) ? 'valid' : 'check_digit_mismatch' };
}
