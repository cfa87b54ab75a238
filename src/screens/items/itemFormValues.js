import Big from 'big.js';

import { parseDecimal, parseOptionalText } from '../../utils/decimalInput';

/** Converts an item, or some of its fields, into the text of the form. */
export function buildItemFormValues(item, { formatDecimalInput }) {
  return {
    name: item.name ?? '',
    categoryId: item.categoryId ?? null,
    unit: item.unit ?? 'kg',
    price: formatDecimalInput(item.price ?? ''),
    cost: formatDecimalInput(item.cost ?? ''),
    taxRate: formatDecimalInput(item.taxRate),
    minStock: item.minStock
      ? formatDecimalInput(new Big(item.minStock).toString())
      : '',
    plu: String(item.plu ?? ''),
    barcode: item.barcode ?? '',
  };
}

export function buildItemBody(values) {
  return {
    name: values.name,
    categoryId: values.categoryId,
    unit: values.unit,
    price: parseDecimal(values.price),
    cost: parseDecimal(values.cost) ?? '0',
    taxRate: parseDecimal(values.taxRate),
    minStock: parseDecimal(values.minStock) ?? '0',
    plu: parseOptionalText(values.plu),
    barcode: parseOptionalText(values.barcode),
  };
}
