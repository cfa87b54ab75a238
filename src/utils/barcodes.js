/** Pads UPC-A to EAN-13: Android scans it as 12 digits and iOS as 13. */
export function normalizeBarcode(barcode) {
  return /^\d{12}$/.test(barcode) ? `0${barcode}` : barcode;
}
