import { sumByCurrency } from '@wrenchbook/domain/billing/sumByCurrency.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useAmountsFormatter } from '#hooks/formatting/useAmountsFormatter.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useToast } from '#hooks/useToast.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { toggleItem } from '#repositories/toggleItem.js';
import { getReportPath } from '../reports/useReports.js';
import { useReportPages } from '../useReportPages.js';
import { useShareCsv } from '../useShareCsv.js';
import { BillingCard } from './BillingCard.jsx';
import { BillingTotals } from './BillingTotals.jsx';
import { BillingWarnings } from './BillingWarnings.jsx';
import { RecordBillingSheet } from './RecordBillingSheet.jsx';

/** The ids of a selection must fit in the URL of its export. */
const MAX_SELECTED_COUNT = 100;

const getWorkOrderId = (row) => row.workOrderId;

export function BillingScreen() {
  const { t } = useTranslation('office');
  const showOverlay = useOverlay();
  const formatAmounts = useAmountsFormatter();
  const { showErrorMessage } = useToast();
  const [shareCsv, isSharing] = useShareCsv();
  const [customerId, setCustomerId] = useState(null);
  const [selectedIds, setSelectedIds] = useState([]);
  const [expandedIds, setExpandedIds] = useState([]);
  const path = getReportPath('billing');
  const query = useReportPages(path, { customerId });
  const { rows } = query;
  const summary = query.data?.pages[0];
  const selectedRows = rows.filter((row) => selectedIds.includes(row.workOrderId));
  const hasSelection = selectedRows.length > 0;

  function handleToggleSelected(workOrderId) {
    const nextIds = toggleItem(selectedRows.map(getWorkOrderId), workOrderId);
    if (nextIds.length > MAX_SELECTED_COUNT)
      showErrorMessage(t('billing.selectionLimit', { count: MAX_SELECTED_COUNT }));
    else setSelectedIds(nextIds);
  }

  function getSelectionAction() {
    if (hasSelection) return { label: t('billing.selectNone'), onPress: () => setSelectedIds([]) };
    const ids = rows.slice(0, MAX_SELECTED_COUNT).map(getWorkOrderId);
    const label = t(ids.length < summary.totals.orderCount ? 'billing.selectFirst' : 'billing.selectAll', {
      count: ids.length,
    });
    return { label, onPress: () => setSelectedIds(ids) };
  }

  async function handleRecord() {
    if (!hasSelection) showErrorMessage(t('billing.selectionRequired'));
    else if (await showOverlay(RecordBillingSheet, { rows: selectedRows })) await query.refetch();
  }

  /** Without a selection, the file has every order. */
  function handleExport() {
    shareCsv({ path, params: { customerId, workOrderId: selectedRows.map(getWorkOrderId) }, name: t('billing.title') });
  }

  function renderItem(row) {
    return (
      <BillingCard
        row={row}
        isSelected={selectedIds.includes(row.workOrderId)}
        isExpanded={expandedIds.includes(row.workOrderId)}
        onToggleSelected={() => handleToggleSelected(row.workOrderId)}
        onToggleExpanded={() => setExpandedIds(toggleItem(expandedIds, row.workOrderId))}
      />
    );
  }

  const header = (
    <>
      {(rows.length > 0 || customerId !== null) && (
        <RecordField
          entity="customer"
          label={t('terms:field.customerId')}
          placeholder={t('billing.allCustomers')}
          value={customerId}
          onChange={setCustomerId}
        />
      )}
      {rows.length > 0 && <BillingTotals totals={summary.totals} />}
      {summary && <BillingWarnings overdrawnBanks={summary.overdrawnBanks} zeroRateOrders={summary.zeroRateOrders} />}
      {rows.length > 0 && <SectionHeader title={t('billing.oldestFirst')} action={getSelectionAction()} />}
    </>
  );
  const selectedAmounts = sumByCurrency(selectedRows.flatMap((row) => row.amountsDue));

  return (
    <Screen
      title={t('billing.title')}
      subtitle={
        hasSelection &&
        joinDetails(t('billing.selectedCount', { count: selectedRows.length }), formatAmounts(selectedAmounts))
      }
      primaryAction={rows.length > 0 && { label: t('billing.record'), onPress: handleRecord }}
      secondaryAction={rows.length > 0 && { label: t('exportCsv'), isLoading: isSharing, onPress: handleExport }}
    >
      <RecordList
        items={rows}
        keyExtractor={getWorkOrderId}
        renderItem={renderItem}
        header={header}
        empty={
          summary ? (
            <EmptyState
              icon="receipt-text-check-outline"
              title={t('billing.emptyTitle')}
              message={t('billing.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        footer={summary && <OnlinePagesFooter query={query} offlineMessage={t('moreNeedConnection')} />}
      />
    </Screen>
  );
}
