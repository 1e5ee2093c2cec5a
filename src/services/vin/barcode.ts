import { hasValidCheckDigit, hasVinShape, replaceForbiddenLetters, VIN_LENGTH } from './vinFormat';

/** In an AAMVA registration the VIN follows the element id VAD, which may follow the subfile id. */
const REGISTRATION_PATTERN = /(?:\s|VH)VAD([A-Z0-9]{17,18})\b/;

function readVinFromField(field: string): string | null {
  // A label's leading I goes before the mapping, which would turn it into a 1.
  const text = field.length > VIN_LENGTH ? field.replace(/^I/, '') : field;
  const vin = replaceForbiddenLetters(text.slice(0, VIN_LENGTH));
  const hasCheckCharacter = text.length === VIN_LENGTH + 1 && hasValidCheckDigit(vin);
  return hasVinShape(vin) && (text.length === VIN_LENGTH || hasCheckCharacter) ? vin : null;
}

/** Returns the VIN in a barcode's payload, or null if it holds none. */
export function readVinFromBarcode(payload: string): string | null {
  const text = payload.toUpperCase();
  const registrationField = text.match(REGISTRATION_PATTERN)?.[1];
  const fields = registrationField ? [registrationField] : text.split(/[^A-Z0-9]/);
  const vins = fields.map(readVinFromField).filter((vin) => vin !== null);
  return vins.find(hasValidCheckDigit) ?? vins[0] ?? null;
}
