import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Column } from '../../atoms/Column.jsx';
import { ListRow } from '../../molecules/ListRow.jsx';
import { TopUpSheet } from './TopUpSheet.jsx';

/** A labor line opens its work order. The office corrects a top-up from its line. */
export function StatementRow({ bank, line }) {
  const { t } = useTranslation('customers');
  const { formatDay, formatHours } = useFormatters();
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const topUp = useRow('hoursBankTopUp', line.id);
  const { kind, instant, hours, balance, workOrderId, workOrder } = line;
  const isCredit = Number(hours) > 0;

  function getPressHandler() {
    if (workOrderId) return () => navigation.push('WorkOrder', { workOrderId });
    if (topUp && canWrite(role, 'hoursBankTopUp', 'update')) return () => showOverlay(TopUpSheet, { bank, topUp });
    return undefined;
  }

  const figures = (
    <Column style={styles.figures}>
      <AppText weight="semibold" color={isCredit ? 'success' : 'text'}>
        {isCredit ? `+${formatHours(hours)}` : formatHours(hours)}
      </AppText>
      {balance !== null && (
        <AppText variant="small" color={Number(balance) < 0 ? 'error' : 'textSecondary'}>
          {t('statement.balance', { hours: formatHours(balance) })}
        </AppText>
      )}
    </Column>
  );

  return (
    <ListRow
      title={workOrder ? getWorkOrderTitle(workOrder) : t(`statement.kind.${kind}`)}
      titleLines={2}
      subtitle={joinDetails(workOrder?.number, instant && formatDay(instant))}
      trailing={figures}
      onPress={getPressHandler()}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
