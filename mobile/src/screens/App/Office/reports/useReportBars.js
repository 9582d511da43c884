import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

/**
 * Returns the rows of an hours or parts report as `[{ id, barProps, note, detailParams }]`. `detailParams` narrows the
 * report to that row; work on the company's own equipment has none.
 */
export function useReportBars(reportName, rows) {
  const { t } = useTranslation('office');
  const { formatNumber, formatMoney } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();

  function buildHoursBar(label, { billableHours, workedHours }) {
    const valueText = t('reports.billableOfWorked', {
      billable: formatNumber(billableHours),
      worked: formatNumber(workedHours),
    });
    return { label, valueText, value: Number(billableHours), baseValue: Number(workedHours) };
  }

  const describeShare = ({ billablePercent }) =>
    billablePercent !== null && t('reports.percentBillable', { value: billablePercent });

  const itemBuilders = {
    'technician-hours': (row) => ({
      id: row.technicianId,
      barProps: buildHoursBar(row.technicianName, row),
      note: joinDetails(describeShare(row), t('reports.entryCount', { count: row.entryCount })),
      detailParams: { technicianId: row.technicianId },
    }),
    'billable-hours': (row) => ({
      id: row.customerId ?? 'ownEquipment',
      barProps: buildHoursBar(row.customerName ?? t('workOrders:ownEquipment'), row),
      note: joinDetails(describeShare(row), formatMoney(row.amount, row.currency)),
      detailParams: row.customerId && { customerId: row.customerId },
    }),
    'parts-usage': (row) => ({
      id: row.partId,
      barProps: {
        label: row.partName,
        valueText: formatMoney(row.amount, row.currency),
        value: Number(row.amount),
        baseValue: 0,
      },
      note: joinDetails(
        row.sku,
        t('reports.quantityUsed', { quantity: formatPartQuantity(row.quantity, row.unit) }),
        t('reports.costOf', { amount: formatMoney(row.cost, row.currency) }),
      ),
      detailParams: { partId: row.partId },
    }),
  };

  const items = rows.map(itemBuilders[reportName]);
  const maxValue = Math.max(...items.flatMap(({ barProps }) => [barProps.value, barProps.baseValue]));
  return items.map((item) => ({ ...item, barProps: { ...item.barProps, maxValue } }));
}
