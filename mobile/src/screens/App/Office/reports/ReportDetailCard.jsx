import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** A labor entry, part usage or open order behind `reportName`. */
export function ReportDetailCard({ reportName, row, onPress }) {
  const { t } = useTranslation('office');
  const { formatDay, formatShortDate, formatHours, formatMoney } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();

  function describeRow() {
    switch (reportName) {
      case 'parts-usage':
        return {
          details: joinDetails(formatDay(row.usedAt), row.technicianName, row.warehouseName),
          value: formatPartQuantity(row.quantity, row.unit),
          caption: formatMoney(row.amount, row.currency),
        };
      case 'open-orders':
        return {
          details: joinDetails(
            row.dueDate && t('workOrders:dueOn', { date: formatShortDate(row.dueDate) }),
            row.assigneeNames,
          ),
          value: t('reports.ageDays', { count: row.ageDays }),
          caption: t(`terms:value.${row.status}`),
        };
      default:
        return {
          details: joinDetails(formatDay(row.startedAt), row.technicianName, row.description),
          value: formatHours(row.workedHours),
          caption: t('reports.billableHours', { hours: formatHours(row.billableHours) }),
        };
    }
  }

  const { details, ...figureProps } = describeRow();

  return (
    <Panel onPress={onPress}>
      <Row gap="md" style={styles.heading}>
        <Column flex={1}>
          <AppText weight="medium" numberOfLines={2}>
            {row.title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails(row.workOrderNumber, row.customerName)}
          </AppText>
        </Column>
        <RowFigure {...figureProps} />
      </Row>
      {Boolean(details) && (
        <AppText variant="small" numberOfLines={2}>
          {details}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start' } });
