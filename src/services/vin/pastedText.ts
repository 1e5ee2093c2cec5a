import { findVinCandidates } from './vinCandidates';
import { hasValidCheckDigit, replaceForbiddenLetters, VIN_LENGTH } from './vinFormat';
import { normalizeVinInput } from './vinInput';

export const MAX_PASTED_LENGTH = 100_000;

const PERCENT_ESCAPE_PATTERN = /%[0-9A-F]{2}/gi;
/** A VIN on its own with a few characters missing or added. */
const MISTYPED_VIN_PATTERN = /^(?=(?:.*[0-9]){4})[A-Z0-9]{14,19}$/;

/**
 * Returns the distinct VINs in an ad or a URL, in upper case. Pasted text is exact, so nothing is
 * repaired: O, I, Q and a wrong length are left for the field to report.
 */
export function findVinsInPastedText(text: string): string[] {
  const candidates = findVinCandidates(text.replace(PERCENT_ESCAPE_PATTERN, '/'), (sourceText) =>
    replaceForbiddenLetters(sourceText.toUpperCase()),
  );
  if (candidates.length > 0) {
    return [...new Set(candidates.map(({ sourceText }) => sourceText.toUpperCase()))];
  }
  const input = normalizeVinInput(text);
  const isSplitVin = input.length === VIN_LENGTH && hasValidCheckDigit(input);
  const isMistypedVin = !/\s/.test(text.trim()) && MISTYPED_VIN_PATTERN.test(input);
  return isSplitVin || isMistypedVin ? [input] : [];
}

/** Returns the text that a change of the field pasted into it, or null if the change is typing. */
export function getPastedText(previousText: string, nextText: string): string | null {
  const isTyped =
    normalizeVinInput(nextText).length <= VIN_LENGTH || nextText.length <= previousText.length + 1;
  if (isTyped) return null;
  if (nextText.length > MAX_PASTED_LENGTH) return nextText;
  // A paste that replaced the selection can contain `previousText` by coincidence.
  const insertedText = nextText.replace(previousText, '');
  return findVinsInPastedText(insertedText).length > 0 ? insertedText : nextText;
}
