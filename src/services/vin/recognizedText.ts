import { findVinCandidates } from './vinCandidates';
import { calculateCheckDigit, CHECK_DIGIT_INDEX, replaceForbiddenLetters } from './vinFormat';

const DIGITS_BY_LOOKALIKE: Record<string, string> = { B: '8', D: '0', G: '6', S: '5', Z: '2' };
/** Positions 14 to 17 are numeric in every VIN. */
const NUMERIC_SUFFIX_INDEX = 13;
/** Lower-case letters that do not resemble their capitals, and so mark a misread character. */
const MISREAD_LETTER_PATTERN = /[abd-hnqrt]/;

function replaceLookalikes(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter);
}

function repairCheckDigit(vin: string): string {
  const character = vin.charAt(CHECK_DIGIT_INDEX);
  const checkDigit = calculateCheckDigit(vin);
  // VINs from outside North America have no check digit, and often a Z in its position.
  if (character === 'Z' || replaceLookalikes(character) !== checkDigit) return vin;
  return vin.slice(0, CHECK_DIGIT_INDEX) + checkDigit + vin.slice(CHECK_DIGIT_INDEX + 1);
}

/**
 * Substitutes only characters that their position forbids. Trying look-alikes elsewhere until the
 * check digit passes would turn misreads into wrong VINs that look valid.
 */
function repairReading(sourceText: string): string {
  const hasCapitals = /[A-Z]/.test(sourceText);
  if (hasCapitals && MISREAD_LETTER_PATTERN.test(sourceText)) return '';
  const text = replaceForbiddenLetters(
    (hasCapitals ? sourceText.replace(/l/g, '1') : sourceText).toUpperCase(),
  );
  return repairCheckDigit(
    text.slice(0, NUMERIC_SUFFIX_INDEX) + replaceLookalikes(text.slice(NUMERIC_SUFFIX_INDEX)),
  );
}

/** Returns the distinct VIN readings in a recognizer's output for one picture. */
export function readVinsFromText(text: string): string[] {
  return [...new Set(findVinCandidates(text, repairReading).map(({ vin }) => vin))];
}
