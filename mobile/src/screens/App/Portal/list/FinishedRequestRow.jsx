import { getFinishedAt } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { useServiceReport } from '#components/organisms/attachments/useServiceReport.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sizes } from '#themes/layout.js';

function ReportButton({ workOrder }) {
  const { t } = useTranslation('portal');
  const { shareReport, isSharing } = useServiceReport(workOrder);
  return (
    <Touchable aria-label={t('reportOf', { number: workOrder.number })} aria-busy={isSharing} onPress={shareReport}>
      <Row gap="xs" style={styles.button}>
        {isSharing ? <LoadingIndicator /> : <Icon name="file-download-outline" size={18} color="primary" />}
        <AppText variant="small" weight="semibold" color="primary">
          {t('report')}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function FinishedRequestRow({ workOrder, onPress }) {
  const { formatDay } = useFormatters();
  return (
    <ListRow
      title={getWorkOrderTitle(workOrder)}
      titleLines={2}
      subtitle={joinDetails(workOrder.number, formatDay(getFinishedAt(workOrder)))}
      accessory={
        workOrder.completedAt ? <ReportButton workOrder={workOrder} /> : <StatusBadge status={workOrder.status} />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: sizes.touchTarget } });
