import { buildInvoiceBody, buildInvoiceDraft } from './invoiceDraft';

const LINE = {
  itemId: 'mince',
  name: 'Mince',
  quantity: '10',
  unitCost: '7.00',
  taxRate: '10',
};
const NOTES = ['first', 'second'].map(id => ({
  id,
  pricesExcludeTax: false,
  lines: [LINE],
}));
const FREIGHT = {
  ...LINE,
  key: 'freight',
  isAdded: true,
  itemId: null,
  quantity: '1',
  unitCost: '5.00',
};
const VALUES = { unlinkedNoteIds: [], lineEdits: [] };

test('only linked notes give lines', () => {
  const draft = buildInvoiceDraft(
    { ...VALUES, unlinkedNoteIds: ['first'] },
    { notes: NOTES },
  );

  expect(draft).toMatchObject({
    noteIds: ['second'],
    totals: { total: '70.00' },
    notesDifference: '0.00',
  });
});

test("linked notes keep their tax setting when the supplier's has changed", () => {
  const draft = buildInvoiceDraft(VALUES, {
    notes: NOTES,
    supplier: { pricesExcludeTax: true },
  });

  expect(draft.totals.total).toBe('140.00');
});

test("an invoice without notes follows the supplier's tax setting and has no difference", () => {
  const draft = buildInvoiceDraft(
    { ...VALUES, lineEdits: [FREIGHT] },
    { notes: [], supplier: { pricesExcludeTax: true } },
  );

  expect(draft).toMatchObject({
    totals: { total: '5.50' },
    notesDifference: null,
  });
});

test("an edit adds to a saved invoice's difference from its notes", () => {
  const invoice = { ...NOTES[0], noteIds: ['note'], notesDifference: '-2.00' };

  const draft = buildInvoiceDraft(
    { ...VALUES, lineEdits: [FREIGHT] },
    { invoice, notes: [] },
  );

  expect(draft.notesDifference).toBe('3.00');
});

test('unedited lines are not sent', () => {
  const draft = buildInvoiceDraft(VALUES, { notes: NOTES });

  expect(buildInvoiceBody(VALUES, draft)).not.toHaveProperty('lines');
});
