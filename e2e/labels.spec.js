import { decodeBarcodes } from '../dev/testing/decodeBarcodes';
import { expect, test } from './support/fixtures';
import {
  getPixelRuns,
  getPngSize,
  presentCode,
  printLabelPages,
} from './support/labels';
import { goBack, openFromTab } from './support/navigation';

const GENERATED_CODE = expect.stringMatching(/^9\d{15}$/);

// The printed result must depend on neither the theme nor the screen's density.
test.use({ colorScheme: 'dark', deviceScaleFactor: 1.5 });

async function openItemSelection(phone) {
  await phone.tapTab('More');
  await phone.tapButton('Labels');
  await phone.tapButton('Choose items');
}

async function printMinceLabel(phone) {
  await openItemSelection(phone);
  await phone.getByRole('checkbox', /Mince/).click();
  await phone.tapButton('Done');
  await phone.tapButton('Preview 1 label');
  await phone.tapTab('Single');
  const [label] = await printLabelPages(phone, 1);
  return label;
}

test('ZXing reads back every barcode of two captured A4 sheets', async ({
  phone,
  shop,
}) => {
  for (const barcode of ['13404900', '13404901', 'AH8888-100-42']) {
    await shop.createItem({
      name: `Sauce ${barcode}`,
      unit: 'unit',
      price: '3.60',
      barcode,
    });
  }
  await openItemSelection(phone);
  await phone.tapButton('Select all');
  await phone.tapButton('Done');
  await phone.tapButton('One more copy of Burger');
  await phone.tapButton('Preview 6 labels');
  await phone.fillFields({ 'Start at label': '24' });

  const pages = await printLabelPages(phone, 2);

  expect(pages.map(getPngSize)).toEqual([
    [2480, 3508],
    [2480, 3508],
  ]);
  expect(await decodeBarcodes(pages[0])).toEqual(['8437000010012']);
  expect((await decodeBarcodes(pages[1])).sort()).toEqual([
    '13404900',
    '13404901',
    '8437000010012',
    GENERATED_CODE,
    'AH8888-100-42',
  ]);
});

test('a single label has pure black bars of whole pixels', async ({
  phone,
  page,
  shop: _shop,
}) => {
  const label = await printMinceLabel(phone);

  expect(getPngSize(label)).toEqual([685, 472]);
  const runs = await getPixelRuns(page, label, 340);
  const lengths = runs.map(run => run.length);
  expect(new Set(runs.map(run => run.color))).toEqual(
    new Set(['255,255,255,255', '0,0,0,255']),
  );
  // A module is 4 pixels wide, so each quiet zone needs 40.
  expect(lengths.slice(1, -1).filter(length => length % 4 !== 0)).toEqual([]);
  expect([lengths[0], lengths.at(-1)]).toEqual([96, 97]);
});

test("a label's generated code adds the item at the counter", async ({
  phone,
  shop: _shop,
}) => {
  const [code] = await decodeBarcodes(await printMinceLabel(phone));
  await goBack(phone, 2);
  await openFromTab(phone, 'Counter', 'Scan a barcode');

  await presentCode(phone, code);
  await phone.tapKeys('750');
  await phone.tapButton('Add');

  await expect(phone.getButton('Charge €9.00')).toBeVisible();
});

test('a barcode too long for a format is named, and prints on the wider one', async ({
  phone,
  shop,
}) => {
  const barcode = 'SUPPLIER-LOT-ABCDEFGHIJ';
  await shop.createItem({
    name: 'Hamper',
    unit: 'unit',
    price: '40.00',
    barcode,
  });
  await openItemSelection(phone);
  await phone.getByRole('checkbox', /Hamper/).click();
  await phone.tapButton('Done');
  await phone.tapButton('Preview 1 label');
  await expect(phone.getByRole('alert')).toContainText(
    'The barcode of Hamper is too long to scan at this size.',
  );

  await phone.tapTab('A4 · 2 × 7');

  await expect(phone.getByRole('alert')).toHaveCount(0);
  const [sheet] = await printLabelPages(phone, 1);
  expect(await decodeBarcodes(sheet)).toEqual([barcode]);
});
