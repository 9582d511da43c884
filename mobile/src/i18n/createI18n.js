// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { en } from './locales/en.js';
import { es } from './locales/es.js';

/** Returns the first of the device's languages that the app speaks. */
export function getDeviceLanguage(deviceLocales) {
  return deviceLocales.find((locale) => LANGUAGES.includes(locale.languageCode))?.languageCode ?? 'en';
}

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: { en, es },
    lng: getDeviceLanguage(getLocales()),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
