import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

const MAX_EXPANDED_COUNT = 2;

/** Overdrawn hours banks and labor at a rate of zero. More than a few start collapsed. */
export function BillingWarnings({ overdrawnBanks, zeroRateOrders }) {
  const { t } = useTranslation('office');
  const { formatHours } = useFormatters();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...overdrawnBanks.map(({ hoursBankId, customerName, overdrawnHours }) => (
      <ListRow
        key={hoursBankId}
        icon="timer-sand"
        tone="warning"
        title={t('billing.overdrawnBy', { hours: formatHours(overdrawnHours) })}
        subtitle={customerName}
        onPress={() => navigation.navigate('HoursBank', { hoursBankId })}
      />
    )),
    ...zeroRateOrders.map(({ workOrderId, workOrderNumber, customerName }) => (
      <ListRow
        key={workOrderId}
        icon="cash-remove"
        tone="warning"
        title={t('billing.zeroRate')}
        subtitle={joinDetails(workOrderNumber, customerName)}
        onPress={() => navigation.navigate('WorkOrder', { workOrderId })}
      />
    )),
  ];
  if (rows.length <= MAX_EXPANDED_COUNT) return <RowGroup>{rows}</RowGroup>;

  return (
    <RowGroup>
      <ListRow
        icon="alert-outline"
        tone="warning"
        title={t('billing.warningCount', { count: rows.length })}
        subtitle={t('billing.warningHint')}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && rows}
    </RowGroup>
  );
}
