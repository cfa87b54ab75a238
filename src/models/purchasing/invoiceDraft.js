import { subtractMoney } from '../../utils/money';
import {
  applyLineEdits,
  calculatePurchaseTotals,
  collectLines,
} from './purchaseLines';

/**
 * Derives an invoice's lines and totals from the form's `values`. They start from the saved
 * `invoice` or, for a new one, from those of `notes` that are linked.
 */
export function buildInvoiceDraft(values, { invoice, supplier, notes }) {
  const linkedNotes = notes.filter(
    ({ id }) => !values.unlinkedNoteIds.includes(id),
  );
  const sources = invoice ? [invoice] : linkedNotes;
  const pricesExcludeTax = (sources[0] ?? supplier)?.pricesExcludeTax ?? false;
  const sourceLines = collectLines(sources);
  const lines = applyLineEdits(sourceLines, values.lineEdits);
  const totals = calculatePurchaseTotals(lines, pricesExcludeTax);
  const noteIds = invoice?.noteIds ?? linkedNotes.map(({ id }) => id);
  const notesTotal = subtractMoney(
    calculatePurchaseTotals(sourceLines, pricesExcludeTax).total,
    invoice?.notesDifference ?? 0,
  );

  return {
    noteIds,
    lines,
    totals,
    pricesExcludeTax,
    notesDifference:
      noteIds.length > 0 ? subtractMoney(totals.total, notesTotal) : null,
  };
}

/** Returns the fields common to creating and updating. Unedited lines are left to the server. */
export function buildInvoiceBody({ number, date, dueDate, lineEdits }, draft) {
  const lines = draft.lines.map(
    ({ itemId, name, quantity, unitCost, taxRate }) => ({
      itemId,
      name,
      quantity,
      unitCost,
      taxRate,
    }),
  );
  return { number, date, dueDate, ...(lineEdits.length > 0 && { lines }) };
}
