import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '#i18n/createFormatters.js';

// Constructing an Intl format is slow on phones, so all components share one set.
const formattersByKey = new Map();

/** Formats in the app's language, with the device's region when the device has that language. */
export function useFormatters() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  // A format keeps the time zone that it was constructed in, and a phone can travel.
  const key = `${language} ${new Date().getTimezoneOffset()}`;
  if (!formattersByKey.has(key)) {
    const locale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
    formattersByKey.set(key, createFormatters(locale, i18n.getFixedT(language)));
  }
  return formattersByKey.get(key);
}
