import { isTimeZone } from '@wrenchbook/domain/values/dates.js';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '#components/molecules/fields/PickerField.jsx';
import { PickerSheet } from '#components/organisms/PickerSheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useNow } from '#hooks/useNow.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { buildTimeZoneOption, listTimeZoneOptions } from '#repositories/settings/timeZones.js';

/** Returns null for a `timeZone` that is newer than the phone's database. */
function formatLocalTime(instant, timeZone, locale) {
  if (!isTimeZone(timeZone)) return null;
  return new Intl.DateTimeFormat(locale, { timeZone, hour: 'numeric', minute: '2-digit' }).format(new Date(instant));
}

/** An IANA time zone, searched by city or country. The chosen zone and the phone's own are listed first. */
export function TimeZoneField({ value, onChange, ...fieldProps }) {
  const { t, i18n } = useTranslation('settings');
  const { locale } = useFormatters();
  const showOverlay = useOverlay();
  const now = useNow();
  const time = useMemo(() => formatLocalTime(now, value, locale), [now, value, locale]);
  const { title, subtitle } = buildTimeZoneOption(value, i18n.language);

  async function handlePress() {
    const options = listTimeZoneOptions([value, getCalendars()[0].timeZone], i18n.language);
    const timeZone = await showOverlay(PickerSheet, { title: fieldProps.label, options, selectedValue: value });
    if (timeZone) onChange(timeZone);
  }

  return (
    <PickerField
      text={joinDetails(title, subtitle)}
      hint={time && t('company.timeZoneHint', { time })}
      onPress={handlePress}
      {...fieldProps}
    />
  );
}
