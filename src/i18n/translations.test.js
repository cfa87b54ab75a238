import fs from 'node:fs';
import path from 'node:path';

import { getTranslations } from './index';

const SOURCE_DIRECTORY = path.dirname(__dirname);

function flattenTranslations(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTranslations(getTranslations(language)).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ]),
  );
}

const sourceText = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
  .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
  .join('\n');
const definedKeys = Object.keys(getPlaceholdersByKey('en')).map(key =>
  key.replace(/_(zero|one|other)$/, ''),
);

test('Spanish has the keys and placeholders of English', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

test('every key that the source names is defined', () => {
  const usedKeys = [...sourceText.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(
    match => match[1],
  );

  expect(usedKeys.filter(key => !definedKeys.includes(key))).toEqual([]);
});

test('every defined key is used', () => {
  const templatePrefixes = [...sourceText.matchAll(/`(\w+\.[\w.]+)\$\{/g)].map(
    match => match[1],
  );
  const isUsed = key =>
    sourceText.includes(`'${key}'`) ||
    templatePrefixes.some(prefix => key.startsWith(prefix));

  expect(definedKeys.filter(key => !isUsed(key))).toEqual([]);
});
