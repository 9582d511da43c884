import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { DatePickerSheet } from '../../organisms/DatePickerSheet.jsx';
import { PickerField } from './PickerField.jsx';

/** A calendar date, as `YYYY-MM-DD` or null. */
export function DateField({ value, onChange, isClearable = true, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showOverlay = useOverlay();

  async function handlePress() {
    const initialDate = value ? parseISO(value) : new Date();
    const title = fieldProps['aria-label'] ?? fieldProps.label;
    const date = await showOverlay(DatePickerSheet, { title, mode: 'date', initialDate });
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <PickerField
      text={value && formatDate(value)}
      placeholder={t('form.noDate')}
      icon="calendar-blank-outline"
      onPress={handlePress}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    />
  );
}
