import { hasValidCheckDigit, hasVinShape, VIN_LENGTH } from './vinFormat';

export interface VinCandidate {
  /** The 17 characters as they stand in the text, without separators. */
  sourceText: string;
  vin: string;
}

/** "VIN" or "V.I.N.", also with the I misread, and also with no space before the VIN. */
const VIN_LABEL_PATTERN = /\bVIN|\bV[. ]?[I1L][. ]?N(?:\b|(?=[A-Z0-9]{17}\b))/gi;
const PUNCTUATION_PATTERN = /[^A-Za-z0-9\s\u2010-\u2015-]/;
const TOKEN_PATTERN = /[A-Za-z0-9]+/g;

/** Terms and weights of a certification label. */
const LABEL_TERM_PATTERN =
  /^(?:GVWR|GAWR|FRONT|REAR|MODEL|TYPE|DATE)|^[0-9]*(?:LBS|KG|KPA)$|^[0-9]{3,}LB$/;
const MODEL_YEAR_PATTERN = /^(?:19|20)[0-9]{2}$/;

function isWord(token: string): boolean {
  return /^[A-Za-z]{2,}$/.test(token) && /[a-zIOQ]/.test(token);
}

/** Returns the tokens from `startIndex` on that total exactly 17 characters, or null. */
function takeRun(tokens: string[], startIndex: number): string[] | null {
  const run: string[] = [];
  let length = 0;
  for (const token of tokens.slice(startIndex, startIndex + VIN_LENGTH)) {
    if (isWord(token) || LABEL_TERM_PATTERN.test(token)) return null;
    run.push(token);
    length += token.length;
    if (length >= VIN_LENGTH) break;
    // At the end of a run, the same four digits are a serial number.
    if (MODEL_YEAR_PATTERN.test(token)) return null;
  }
  return length === VIN_LENGTH ? run : null;
}

function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/**
 * Finds the VINs in `text`, with `convertToVin` applied to each. A candidate is a whole token or a
 * run of whole tokens, never a part of one: one 17-character window in eleven passes the check
 * digit. A run must pass the check digit, unless it fills its line.
 */
export function findVinCandidates(
  text: string,
  convertToVin: (sourceText: string) => string,
): VinCandidate[] {
  const phrases = text.replace(VIN_LABEL_PATTERN, ':').split(PUNCTUATION_PATTERN);
  return phrases.flatMap((phrase) => {
    const tokens = listTokens(phrase);
    const lines = new Set(phrase.split('\n').map((line) => listTokens(line).join('')));
    return tokens.flatMap((_, index) => {
      const run = takeRun(tokens, index);
      if (!run) return [];
      const sourceText = run.join('');
      const vin = convertToVin(sourceText);
      const isDelimited = run.length === 1 || lines.has(sourceText);
      return hasVinShape(vin) && (isDelimited || hasValidCheckDigit(vin))
        ? [{ sourceText, vin }]
        : [];
    });
  });
}
