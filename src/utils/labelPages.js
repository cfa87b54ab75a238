import { convertToPixels } from '../constants/print';
import { generateItemCode } from './barcodes';
import { buildCode128Bars } from './code128';

// In pixels at 300 dpi. Modules under 0.25 mm blur together on ordinary printers.
const MIN_MODULE_WIDTH = 3;
const MAX_MODULE_WIDTH = 5;

export function getPixelSize({ width, height }) {
  return { width: convertToPixels(width), height: convertToPixels(height) };
}

export function getCellCount(format) {
  return format.columnCount * format.rowCount;
}

/** Returns the `{ left, top }` of a page's cell in whole pixels. Cells run row by row. */
export function getCellOrigin(format, cellIndex) {
  const { page, label, columnCount, rowCount, columnGap } = format;
  const columnPitch = label.width + columnGap;
  const marginLeft = (page.width - columnCount * columnPitch + columnGap) / 2;
  const marginTop = (page.height - rowCount * label.height) / 2;
  return {
    left: convertToPixels(marginLeft + (cellIndex % columnCount) * columnPitch),
    top: convertToPixels(
      marginTop + Math.floor(cellIndex / columnCount) * label.height,
    ),
  };
}

/**
 * Distributes `{ item, copyCount }` entries over pages. A page is a list of items by cell, with
 * null for the cells before the 1-based `startPosition`.
 */
export function buildLabelPages(entries, { format, startPosition }) {
  const cellCount = getCellCount(format);
  const cells = [
    ...Array(startPosition - 1).fill(null),
    ...entries.flatMap(({ item, copyCount }) => Array(copyCount).fill(item)),
  ];
  return Array.from(
    { length: Math.ceil(cells.length / cellCount) },
    (_, pageIndex) =>
      cells.slice(pageIndex * cellCount, (pageIndex + 1) * cellCount),
  );
}

/** Returns the `{ start, end }` page indexes, `end` exclusive, that are shared with `pageIndex`. */
export function getBatchRange(pageIndex, { format, pageCount }) {
  const start = pageIndex - (pageIndex % format.batchSize);
  return { start, end: Math.min(start + format.batchSize, pageCount) };
}

export function isBarcodeTooLong(item, format) {
  return (
    Boolean(item.barcode) &&
    fitBarcode(item.barcode, format).moduleWidth < MIN_MODULE_WIDTH
  );
}

/** Returns `{ code, bars, moduleCount, moduleWidth }`, where `moduleWidth` is in whole pixels. */
export function buildLabelBarcode(item, format) {
  const isOwnBarcodeUsable = item.barcode && !isBarcodeTooLong(item, format);
  return fitBarcode(
    isOwnBarcodeUsable ? item.barcode : generateItemCode(item.id),
    format,
  );
}

function fitBarcode(code, format) {
  const { bars, moduleCount } = buildCode128Bars(code);
  const fittingWidth = Math.floor(
    convertToPixels(format.label.width) / moduleCount,
  );
  return {
    code,
    bars,
    moduleCount,
    moduleWidth: Math.min(fittingWidth, MAX_MODULE_WIDTH),
  };
}
