import type { BarcodeType } from 'expo-camera';

/** The symbologies that carry a VIN on labels and registrations. */
export const VIN_BARCODE_TYPES: BarcodeType[] = ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'];
