import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useFormatters } from '#hooks/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { RowFigure } from '../RowFigure.jsx';

/** A labor entry, part usage or open order behind `reportName`. */
export function ReportDetailCard({ reportName, row, onPress }) {
  const { t } = useTranslation('office');
  const { formatDay, formatShortDate, formatHours, formatMoney, formatQuantity } = useFormatters();

  function describeRow() {
    switch (reportName) {
      case 'parts-usage':
        return {
          details: joinDetails(formatDay(row.usedAt), row.technicianName, row.warehouseName),
          value: formatQuantity(row.quantity, row.unit),
          note: formatMoney(row.amount, row.currency),
        };
      case 'open-orders':
        return {
          details: joinDetails(
            row.dueDate && t('workOrders:dueOn', { date: formatShortDate(row.dueDate) }),
            row.assigneeNames,
          ),
          value: t('reports.ageDays', { count: row.ageDays }),
          note: t(`terms:value.${row.status}`),
        };
      default:
        return {
          details: joinDetails(formatDay(row.startedAt), row.technicianName, row.description),
          value: formatHours(row.workedHours),
          note: t('reports.billableHours', { hours: formatHours(row.billableHours) }),
        };
    }
  }

  const { details, ...figureProps } = describeRow();

  return (
    <RowGroup>
      <ListRow
        title={row.title}
        titleLines={2}
        subtitle={joinDetails(row.workOrderNumber, row.customerName)}
        trailing={<RowFigure {...figureProps} />}
        onPress={onPress}
      >
        {Boolean(details) && (
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
}
