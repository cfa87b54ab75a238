// Printed output ignores the theme: scanners need pure black bars on white.
export const printColors = {
  ink: '#000000',
  paper: '#FFFFFF',
  guide: '#C5CAD9',
};

const DOTS_PER_MILLIMETER = 300 / 25.4;

/** Converts millimetres to whole pixels at 300 dpi. */
export function convertToPixels(millimeters) {
  return Math.round(millimeters * DOTS_PER_MILLIMETER);
}

const A4_SIZE = { width: 210, height: 297 };
const ROLL_LABEL_SIZE = { width: 58, height: 40 };

/**
 * Sizes are in millimetres, and the grid is centred on the page. The A4 formats have the geometry
 * of Avery L7159 and L7163. `batchSize` limits the page images that are in memory at once.
 */
export const LABEL_FORMATS = {
  sheet24: {
    page: A4_SIZE,
    label: { width: 63.5, height: 33.9 },
    columnCount: 3,
    rowCount: 8,
    columnGap: 2.5,
    batchSize: 20,
  },
  sheet14: {
    page: A4_SIZE,
    label: { width: 99.1, height: 38.1 },
    columnCount: 2,
    rowCount: 7,
    columnGap: 2.5,
    batchSize: 20,
  },
  single: {
    page: ROLL_LABEL_SIZE,
    label: ROLL_LABEL_SIZE,
    columnCount: 1,
    rowCount: 1,
    columnGap: 0,
    batchSize: 100,
  },
};

export const MAX_LABEL_COPY_COUNT = 500;
