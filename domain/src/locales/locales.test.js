import { readdirSync, readFileSync } from 'node:fs';
import { ENTITY_DEFINITIONS } from '../entities.js';
import { ERROR_STATUSES } from '../errors/errorCatalog.js';
import { LANGUAGES } from '../schemas/fieldTypes.js';

const SOURCE_URL = new URL('../', import.meta.url);
/** The rules that come from yup tests. Those of `createValidationError` calls are read from the source. */
const SCHEMA_RULES = [
  ...['email', 'id', 'date', 'currency', 'color', 'timeZone', 'oneOf'],
  ...['decimal', 'ambiguousDecimal', 'integer', 'positive'],
  ...['minValue', 'maxValue', 'minLength', 'maxLength', 'maxItems'],
];

function flattenTexts(texts, prefix) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(language) {
  const readNamespace = (namespace) =>
    JSON.parse(readFileSync(new URL(`${language}/${namespace}.json`, import.meta.url)));
  return new Map(['terms', 'errors'].flatMap((namespace) => flattenTexts(readNamespace(namespace), `${namespace}:`)));
}

function listSourceRules() {
  return readdirSync(SOURCE_URL, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .flatMap((path) => [
      ...readFileSync(new URL(path, SOURCE_URL), 'utf8').matchAll(/ValidationError\([^,]+, '(\w+)'/g),
    ])
    .map(([, rule]) => rule);
}

function listEnumValues(schema) {
  const childSchemas = [schema.innerType, ...Object.values(schema.fields ?? {})].filter(Boolean);
  return [...(schema.meta()?.values ?? []), ...childSchemas.flatMap(listEnumValues)];
}

const writableFields = ENTITY_DEFINITIONS.flatMap((definition) => Object.entries(definition.fields));
const REQUIRED_KEYS = {
  'error code': Object.keys(ERROR_STATUSES).map((code) => `errors:code.${code}`),
  'validation rule': [...SCHEMA_RULES, ...listSourceRules()].map((rule) => `errors:rule.${rule}`),
  entity: ENTITY_DEFINITIONS.map(({ name }) => `terms:entity.${name}`),
  'writable field': writableFields.map(([name]) => `terms:field.${name}`),
  'enum value': writableFields.flatMap(([name, schema]) =>
    listEnumValues(schema).map((value) => `terms:${name === 'entity' ? 'entity' : 'value'}.${value}`),
  ),
};

describe.each(LANGUAGES)('in %s', (language) => {
  test.each(Object.entries(REQUIRED_KEYS))('every %s has a text', (_, keys) => {
    const texts = readTexts(language);

    expect(keys.filter((key) => !texts.get(key))).toEqual([]);
  });
});

test('English and Spanish have the same keys and placeholders', () => {
  const listPlaceholders = (language) =>
    Object.fromEntries([...readTexts(language)].map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort() ?? []]));

  expect(listPlaceholders('es')).toEqual(listPlaceholders('en'));
});
