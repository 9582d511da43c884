import { useTranslation } from 'react-i18next';
import { createScheduleFormatters } from '#i18n/createScheduleFormatters.js';
import { useFormatters } from './useFormatters.js';

const extendedFormatters = new WeakMap();

/** Returns the formatters of `useFormatters` and those of the schedule. */
export function useScheduleFormatters() {
  const { i18n } = useTranslation();
  const formatters = useFormatters();
  if (!extendedFormatters.has(formatters)) {
    const t = i18n.getFixedT(i18n.language, 'schedule');
    extendedFormatters.set(formatters, { ...formatters, ...createScheduleFormatters(formatters, t) });
  }
  return extendedFormatters.get(formatters);
}
