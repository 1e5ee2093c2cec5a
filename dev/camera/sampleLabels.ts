export interface SampleLabel {
  /** The printed line, or null for a view without a label. */
  text: string | null;
  barcodePayload?: string;
}

export const NO_LABEL: SampleLabel = { text: null };

/** What the stand-in camera sees, one label for each scan. The VINs are the dev server's. */
export const SAMPLE_LABELS = {
  text: { text: 'VIN: 5N1AT2MV0HC800123' },
  barcode: { text: 'PASSENGER CAR', barcodePayload: 'IJM1GL1VM9M1604718' },
  mismatch: { text: 'VIN: 5N1AT2MV8HC800123' },
  blank: NO_LABEL,
} satisfies Record<string, SampleLabel>;

export const SAMPLE_PHOTO_TEXT = [
  '2018 Honda CR-V LX, 61,200 miles',
  'VIN 2HKRW1H56JH512846',
  '2018 Ford F-150 XLT, 74,900 miles',
  'VIN 1FTFW1E5XJF142757',
].join('\n');
