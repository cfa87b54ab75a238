import {
  hasValidCheckDigit,
  isEan13,
  isGeneratedCode,
  normalizeBarcode,
} from './barcodes';
import { getSign } from './money';
import { buildLabelLine, isInStoreCode, readScaleLabel } from './scaleLabels';

/**
 * Interprets a code from the camera or a keyboard scanner, without the network. The result has the
 * normalised `barcode` and a `type`:
 *
 * - `item`, with `item`
 * - `label`, with `item` and the scale label's `line`
 * - `invalidQuantity`, with `item`
 * - `unknownPlu`, with `plu`
 * - `unknownLayout`, `invalidCheckDigit`, `itemNotSold` or `unknownCode`
 */
export function resolveCode(code, { itemIndex, layouts }) {
  const barcode = normalizeBarcode(code);
  const item = itemIndex.findByCode(code);
  if (item) {
    return { type: 'item', barcode, item };
  }
  const reading = readScaleLabel(barcode, layouts);
  return reading
    ? { barcode, ...resolveReading(reading, itemIndex) }
    : { barcode, type: classifyUnknownCode(barcode) };
}

function resolveReading(reading, itemIndex) {
  const item = itemIndex.findByPlu(reading.plu);
  if (!item) {
    return { type: 'unknownPlu', plu: reading.plu };
  }
  // A value of zero identifies the item without a weighing, as on a scale's shelf label.
  if (getSign(reading.value) === 0) {
    return { type: 'item', item };
  }
  const line = buildLabelLine(item, reading);
  return line
    ? { type: 'label', item, line }
    : { type: 'invalidQuantity', item };
}

function classifyUnknownCode(barcode) {
  if (isEan13(barcode) && !hasValidCheckDigit(barcode)) {
    return 'invalidCheckDigit';
  }
  if (isInStoreCode(barcode)) {
    return 'unknownLayout';
  }
  return isGeneratedCode(barcode) ? 'itemNotSold' : 'unknownCode';
}
