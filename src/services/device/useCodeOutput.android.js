import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A constant, because the library recreates its native output when this array's identity changes.
const BARCODE_FORMATS = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
];

/** Returns a camera output that decodes with ML Kit. An unreadable code's value is undefined. */
export function useCodeOutput({ onValues, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onValues(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}
