import { hasValue } from '@wrenchbook/domain/customFields/typedValues.js';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters.js';

/** Returns `formatTypedValue(type, value)` for custom fields and answers. It gives null for no value. */
export function useTypedValueFormatter() {
  const { t } = useTranslation('terms');
  const { formatDate, formatNumber } = useFormatters();

  return function formatTypedValue(type, value) {
    if (!hasValue(value)) return null;
    if (typeof value === 'boolean') return t(value ? 'yes' : 'no');
    if (type === 'number') return formatNumber(value);
    return type === 'date' ? formatDate(value) : value;
  };
}
