import { pickChanges } from '../../utils/changes';

export const NO_COLUMN = -1;
export const AUTOMATIC = 'automatic';

export const REQUIRED_FIELDS = {
  items: ['name', 'price'],
  scaleTickets: ['at', 'plu', 'weightKg', 'price', 'total'],
};
export const OPTIONAL_FIELDS = {
  items: [
    'category',
    'unit',
    'soldByWeight',
    'cost',
    'taxRate',
    'plu',
    'sku',
    'barcode',
    'stock',
    'minStock',
    'variation',
    'archived',
  ],
  scaleTickets: [
    'time',
    'unitCount',
    'terminalRef',
    'method',
    'ticketNumber',
    'storeId',
    'voided',
    'refund',
  ],
};
export const SETTINGS = {
  items: ['defaultUnit', 'moneyUnit', 'decimalSeparator', 'replacesStock'],
  scaleTickets: [
    'dateOrder',
    'weightUnit',
    'moneyUnit',
    'decimalSeparator',
    'defaultTerminalRef',
  ],
};

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [
      key,
      convertValue(value, key),
    ]),
  );
}

/** A field that the server asks about starts empty, so the form requires an answer. */
export function buildMappingFormValues({ mapping, questions }) {
  const { columns, defaultTerminalRef, ...settings } = mapping;
  return {
    ...mapValues(settings, (value, name) =>
      name in questions ? null : (value ?? AUTOMATIC),
    ),
    defaultTerminalRef: defaultTerminalRef ?? '',
    columns: mapValues(columns, (index, field) =>
      `columns.${field}` in questions ? null : (index ?? NO_COLUMN),
    ),
  };
}

/** Unchanged settings are omitted, so that the server derives them again from the new columns. */
export function buildMappingBody({ columns, ...settings }, initialValues) {
  const changes = Object.entries(pickChanges(settings, initialValues)).map(
    ([name, value]) => [name, [AUTOMATIC, ''].includes(value) ? null : value],
  );
  return {
    ...Object.fromEntries(changes),
    columns: mapValues(columns, index => (index === NO_COLUMN ? null : index)),
  };
}
