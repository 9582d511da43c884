import { readdirSync, readFileSync } from 'node:fs';

const FILE_NAMES = readdirSync(new URL('locales/en', import.meta.url));

/** Replaces each text by the sorted names of its placeholders. */
function readShape(language, fileName) {
  const json = readFileSync(new URL(`locales/${language}/${fileName}`, import.meta.url), 'utf8');
  return JSON.parse(json, (key, value) => (typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value));
}

test.each(FILE_NAMES)('%s has the same keys and placeholders in Spanish as in English', (fileName) => {
  expect(readShape('es', fileName)).toEqual(readShape('en', fileName));
});
