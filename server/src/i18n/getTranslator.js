import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { createInstance } from 'i18next';

const domainTermsPath = createRequire(import.meta.url).resolve('@wrenchbook/domain/locales/en/terms.json');
const LOCALE_DIRECTORIES = [path.resolve(domainTermsPath, '../..'), fileURLToPath(new URL('locales', import.meta.url))];

/** Each JSON file of a language is one namespace. `terms` and `errors` are shared with the app. */
function readNamespaces(language) {
  const filePaths = LOCALE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(directory, language)).map((fileName) => path.join(directory, language, fileName)),
  );
  return Object.fromEntries(
    filePaths.map((filePath) => [path.basename(filePath, '.json'), JSON.parse(readFileSync(filePath, 'utf8'))]),
  );
}

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, readNamespaces(language)])),
  fallbackLng: 'en',
  initAsync: false,
  // Translations are plain text. HTML templates escape them on output.
  interpolation: { escapeValue: false },
});

export function getTranslator(language, namespace) {
  return i18n.getFixedT(language, namespace);
}
