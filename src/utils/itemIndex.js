import { generateItemCode, normalizeBarcode } from './barcodes';
import { createSearchMatcher, normalizeSearchText } from './text';

export const ALL_ITEMS_ID = 'all';
export const TOP_SELLERS_ID = 'topSellers';

/** Builds the lookups of a catalogue once, so that each keystroke only scans prepared names. */
export function createItemIndex(items, topSellerIds = []) {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const itemsByPlu = new Map(items.map(item => [item.plu, item]));
  const itemsByBarcode = new Map(items.map(item => [item.barcode, item]));
  const itemsByGeneratedCode = new Map(
    items.map(item => [generateItemCode(item.id), item]),
  );
  const searchNames = items.map(item => normalizeSearchText(item.name));

  /** Returns the item whose barcode, generated code or PLU is exactly `code`. */
  function findByCode(code) {
    const itemWithPlu = /^\d+$/.test(code)
      ? itemsByPlu.get(Number(code))
      : undefined;
    return (
      itemsByBarcode.get(normalizeBarcode(code)) ??
      itemsByGeneratedCode.get(code) ??
      itemWithPlu
    );
  }

  /** Matches names by words and PLUs by prefix. An exact code comes first. */
  function searchItems(search) {
    const exactItem = findByCode(search);
    const matchesName = createSearchMatcher(search);
    const matches = items.filter(
      (item, index) =>
        item !== exactItem &&
        (matchesName(searchNames[index]) ||
          item.plu?.toString().startsWith(search)),
    );
    return exactItem ? [exactItem, ...matches] : matches;
  }

  /** `groupId` is a category's id, `TOP_SELLERS_ID` or `ALL_ITEMS_ID`, which null also means. */
  function listItems(groupId) {
    if (groupId === TOP_SELLERS_ID) {
      return topSellerIds.map(itemId => itemsById.get(itemId));
    }
    return !groupId || groupId === ALL_ITEMS_ID
      ? items
      : items.filter(item => item.categoryId === groupId);
  }

  return {
    findById: itemId => itemsById.get(itemId),
    findByPlu: plu => itemsByPlu.get(plu),
    findByCode,
    searchItems,
    listItems,
  };
}
