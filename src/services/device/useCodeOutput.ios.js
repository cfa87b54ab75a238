import { useObjectOutput } from 'react-native-vision-camera';

// A constant, because the library recreates its native output when this array's identity changes.
// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const OBJECT_TYPES = [
  'ean-13',
  'ean-8',
  'upc-e',
  'code-128',
  'code-39',
  'itf-14',
  'interleaved-2-of-5',
];

/** Returns a camera output that decodes with AVFoundation. An unreadable code's value is undefined. */
export function useCodeOutput({ onValues }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: codes => onValues(codes.map(code => code.value)),
  });
}
