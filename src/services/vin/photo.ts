import type { PhotoContents } from '../scanner/VinReader';
import { readVinFromBarcode } from './barcode';
import { readVinsFromText } from './recognizedText';

/** Returns the distinct VINs in a photo. A barcode is exact, so it overrides the text. */
export function readVinsFromPhoto({ text, barcodePayloads }: PhotoContents): string[] {
  const barcodeVins = barcodePayloads.map(readVinFromBarcode).filter((vin) => vin !== null);
  return barcodeVins.length > 0 ? [...new Set(barcodeVins)] : readVinsFromText(text);
}
