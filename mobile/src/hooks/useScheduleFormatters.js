import { useTranslation } from 'react-i18next';
import { createScheduleFormatters } from '#i18n/createScheduleFormatters.js';
import { useFormatters } from './useFormatters.js';

const formattersByLocale = new Map();

/** Returns the formatters of `useFormatters` and those of the schedule. */
export function useScheduleFormatters() {
  const { i18n } = useTranslation();
  const formatters = useFormatters();
  const { locale } = formatters;
  if (!formattersByLocale.has(locale)) {
    const t = i18n.getFixedT(i18n.language, 'schedule');
    formattersByLocale.set(locale, { ...formatters, ...createScheduleFormatters(formatters, t) });
  }
  return formattersByLocale.get(locale);
}
