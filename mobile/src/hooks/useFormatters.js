import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '#i18n/createFormatters.js';

// Constructing an Intl format is slow on phones, so all components share one set per language.
const formattersByLanguage = new Map();

/** Formats in the app's language, with the device's region when the device has that language. */
export function useFormatters() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  if (!formattersByLanguage.has(language)) {
    const locale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
    formattersByLanguage.set(language, createFormatters(locale, i18n.getFixedT(language)));
  }
  return formattersByLanguage.get(language);
}
