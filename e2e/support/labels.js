import fs from 'node:fs/promises';

import { expect } from '@playwright/test';

import { fetchAsOwner } from './fetchAsOwner';

export const PRICE_LAYOUT = {
  prefix: '22',
  pluDigits: 5,
  hasVerifier: false,
  valueType: 'price',
  decimals: 2,
};

export function saveLabelLayouts(shop, labelLayouts) {
  return fetchAsOwner(shop, 'PUT', '/business/label-layouts', { labelLayouts });
}

/** Presents `code` to the open camera, which takes no tap. */
export async function presentCode(phone, code) {
  const camera = phone.getField('Simulated camera');
  await camera.fill(code);
  await camera.press('Enter');
}

/** Taps the print button and resolves to the bytes of the `pageCount` shared PNG files. */
export async function printLabelPages(phone, pageCount) {
  const downloads = [];
  const recordDownload = download => downloads.push(download);
  phone.page.on('download', recordDownload);
  await phone.tapButton(/^Print or share/);
  await expect
    .poll(() => downloads.length, { timeout: 60_000 })
    .toBe(pageCount);
  phone.page.off('download', recordDownload);

  downloads.sort((first, second) =>
    first.suggestedFilename().localeCompare(second.suggestedFilename()),
  );
  return Promise.all(
    downloads.map(async download => fs.readFile(await download.path())),
  );
}

export function getPngSize(bytes) {
  return [bytes.readUInt32BE(16), bytes.readUInt32BE(20)];
}

/** Resolves to the `{ color, length }` runs of equal pixels in row `y` of a PNG file. */
export function getPixelRuns(page, bytes, y) {
  return page.evaluate(
    async ([source, rowIndex]) => {
      const image = Object.assign(document.createElement('img'), {
        src: source,
      });
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: 1,
      });
      const context = canvas.getContext('2d');
      context.drawImage(image, 0, -rowIndex);
      const { data } = context.getImageData(0, 0, image.width, 1);
      const runs = [];
      for (let offset = 0; offset < data.length; offset += 4) {
        const color = data.slice(offset, offset + 4).join();
        if (runs.at(-1)?.color === color) {
          runs.at(-1).length += 1;
        } else {
          runs.push({ color, length: 1 });
        }
      }
      return runs;
    },
    [`data:image/png;base64,${bytes.toString('base64')}`, y],
  );
}
