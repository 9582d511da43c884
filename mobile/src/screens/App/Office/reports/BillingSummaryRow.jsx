import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useStoredQuery } from '#hooks/online/useStoredQuery.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getReportPath } from './useReports.js';

async function fetchBillingTotals(api) {
  const { totals } = await api.get(getReportPath('billing'), { limit: 1 });
  return totals;
}

/** Everything that is ready to bill, whatever the reports' period and filters. */
export function BillingSummaryRow() {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const formatAmounts = useAmountsFormatter();
  const { data, refetch } = useStoredQuery({
    storageKey: 'billingTotals',
    params: {},
    fetchResult: fetchBillingTotals,
  });
  useRefetchWhenSynced(refetch);

  function describeTotals({ orderCount, amounts }) {
    return orderCount === 0
      ? t('billing.emptyTitle')
      : joinDetails(t('orderCount', { count: orderCount }), formatAmounts(amounts));
  }

  return (
    <ListRow
      title={t('billing.title')}
      subtitle={data && describeTotals(data.result)}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
