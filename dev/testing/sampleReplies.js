// Generates replies from `server/openapi.json`, so that a screen gets every field of the real API.
import openapi from '../../server/openapi.json';
import { listOperations } from '../fake-server/openapi';
import { CATALOG, PROFILE, STORE } from './records';

const RECORD_COUNT = 2;
export const SAMPLE_STORES = [
  STORE,
  { ...STORE, id: 'store-2', name: 'Harbour' },
];
// The ids that the app looks up in the profile or the catalogue, by a record's index.
const KNOWN_IDS = {
  storeId: ['store-1', 'store-2'],
  fromStoreId: ['store-1', 'store-2'],
  toStoreId: ['store-2', 'store-1'],
  memberId: [PROFILE.member.id],
  categoryId: [CATALOG.categories[0].id],
};
const FIXED_VALUES = {
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  nextCursor: null,
};

// Paths without parameters come first, so that `/sales/summary` is not read as `/sales/{id}`.
const OPERATIONS = listOperations()
  .sort((a, b) => a.path.split('{').length - b.path.split('{').length)
  .map(({ method, path, schema }) => ({
    pattern: new RegExp(
      `^${method.toUpperCase()} ${path.replace(/\{\w+\}/g, '[^/]+')}$`,
    ),
    schema,
  }));

/** The id of the first generated record of any kind. */
export const SAMPLE_ID = buildId(0);

function buildId(index) {
  return `0000000${index}-0000-4000-8000-00000000000${index}`;
}

/**
 * Returns a reply for a `route` such as "GET /sales". Optional fields are filled. With `isZero`,
 * numbers are 0, flags are false, enumerations have their last value and lists hold one record.
 */
export function buildSampleReply(route, { isZero = false } = {}) {
  const { schema } = OPERATIONS.find(({ pattern }) => pattern.test(route));
  return buildValue(schema, { index: 0, isZero });
}

function buildValue(schema, context) {
  const { name, index, isZero } = context;
  const variants = schema.anyOf ?? schema.oneOf;
  if (name in FIXED_VALUES) {
    return FIXED_VALUES[name];
  }
  if (schema.$ref) {
    const schemaName = schema.$ref.split('/').pop();
    return buildValue(openapi.components.schemas[schemaName], context);
  }
  if (variants) {
    return buildValue(variants[0], context);
  }
  if (schema.enum) {
    return schema.enum.at(isZero ? -1 : index % schema.enum.length);
  }
  return schema.const ?? buildTypedValue(schema, context);
}

function buildTypedValue(schema, context) {
  const { index, isZero } = context;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          buildValue(property, { ...context, name }),
        ]),
      );
    case 'array':
      return Array.from({ length: isZero ? 1 : RECORD_COUNT }, (_, index) =>
        buildValue(schema.items, { ...context, index }),
      );
    case 'boolean':
      return !isZero;
    case 'string':
      return buildString(schema, context);
    default:
      return isZero ? 0 : index + 1;
  }
}

function buildString({ format }, { name, index, isZero }) {
  const formattedStrings = {
    uuid: KNOWN_IDS[name]?.[index] ?? buildId(index),
    date: `2027-01-0${index + 1}`,
    'date-time': `2027-01-01T1${index}:00:00Z`,
  };
  // The schema does not tell decimals from other text, and a decimal is valid as either.
  return formattedStrings[format] ?? (isZero ? '0.00' : `${index + 2}.00`);
}
