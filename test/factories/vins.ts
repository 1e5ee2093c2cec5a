import fc from 'fast-check';
import { calculateCheckDigit } from '../../src/services/vin/vinFormat';

export const PROPERTY_OPTIONS = { seed: 17, numRuns: 1000 };

/** VINs with a correct check digit, a letter in the manufacturer code and a numeric serial. */
export const validVins = fc
  .stringMatching(/^[1-9J-NPR-Z][A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{6}0[A-HJ-NPR-Z0-9]{4}[0-9]{4}$/)
  .map((vin) => vin.slice(0, 8) + calculateCheckDigit(vin) + vin.slice(9));
