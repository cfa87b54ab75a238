// Shapes the fake server's replies after `server/openapi.json`, so that it follows the real API.
const { randomUUID } = require('node:crypto');

const openapi = require('../../server/openapi.json');

const STRING_DEFAULTS = {
  uuid: () => randomUUID(),
  date: () => new Date().toISOString().slice(0, 10),
  'date-time': () => new Date().toISOString(),
};

/** Lists each operation with its success status and the schema of its JSON reply, if any. */
function listOperations() {
  return Object.entries(openapi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses, security }]) => {
      const status = Object.keys(responses).find(code => code.startsWith('2'));
      const schema = responses[status].content?.['application/json']?.schema;
      return {
        method,
        path,
        status: Number(status),
        schema,
        isPublic: !security,
      };
    }),
  );
}

/**
 * Returns `value` with exactly the fields of `schema`. A missing field gets an empty value, so
 * figures that the real server would compute are zero.
 */
function shapeValue(schema, value, role) {
  if (schema.$ref) {
    return shapeValue(
      openapi.components.schemas[schema.$ref.split('/').pop()],
      value,
      role,
    );
  }
  if (schema.anyOf) {
    const variants = schema.anyOf.filter(variant => variant.type !== 'null');
    const isNull =
      variants.length < schema.anyOf.length && (value ?? null) === null;
    // Where a reply depends on the role, the owner's schema is listed first.
    return isNull
      ? null
      : shapeValue(variants.at(role === 'owner' ? 0 : -1), value, role);
  }
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([name, property]) => [
        name,
        shapeValue(property, value?.[name], role),
      ]),
    );
  }
  if (schema.type === 'array') {
    return (value ?? []).map(element =>
      shapeValue(schema.items, element, role),
    );
  }
  return schema.type === 'integer'
    ? Number(value ?? 0)
    : (value ?? getEmptyValue(schema));
}

function getEmptyValue(schema) {
  const emptyValues = {
    boolean: false,
    number: 0,
    object: {},
    string: STRING_DEFAULTS[schema.format]?.() ?? '0',
  };
  return schema.const ?? schema.enum?.[0] ?? emptyValues[schema.type] ?? null;
}

module.exports = { listOperations, shapeValue };
