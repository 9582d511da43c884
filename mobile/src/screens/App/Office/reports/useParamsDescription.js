import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { describeAge } from './describeAge.js';

/** Returns the `period` and the `conditions` of a report's `params` as text. Either may be empty. */
export function useParamsDescription(params) {
  const { t } = useTranslation('terms');
  const { formatShortDate } = useFormatters();
  const rows = [
    useRow('part', params.partId),
    useRow('user', params.technicianId),
    useRow('customer', params.customerId),
    useRow('warehouse', params.warehouseId),
  ];

  return {
    period: params.from ? `${formatShortDate(params.from)} – ${formatShortDate(params.to)}` : '',
    conditions: joinDetails(
      params.status && t(`value.${params.status}`),
      params.minAgeDays !== undefined && describeAge(t, params),
      ...rows.map((row) => row?.name),
      params.type && t(`value.${params.type}`),
    ),
  };
}
