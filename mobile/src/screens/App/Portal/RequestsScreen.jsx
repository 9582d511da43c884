import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { SplitView } from '#components/organisms/SplitView.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useListSelection } from '#hooks/routing/useListSelection.js';
import { useCompany, useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { partitionRequests } from '#repositories/workOrders/requests.js';
import { FinishedRequests } from './list/FinishedRequests.jsx';
import { RequestCard } from './list/RequestCard.jsx';
import { RequestsHeader } from './list/RequestsHeader.jsx';
import { RequestDetail } from './RequestScreen.jsx';

export function RequestsScreen() {
  const { t } = useTranslation('portal');
  const company = useCompany();
  const customer = useRow('customer', useCurrentUser().customerId);
  const newRequestAction = useNewWorkAction();
  const workOrders = useRows('workOrder');
  const { openRequests, finishedRequests } = useMemo(() => partitionRequests(workOrders), [workOrders]);
  const { selectedId, openRow } = useListSelection('WorkOrder', 'workOrder');

  const renderCard = (workOrder) => (
    <RequestCard workOrder={workOrder} isSelected={workOrder.id === selectedId} onPress={() => openRow(workOrder.id)} />
  );

  return (
    <SplitView
      detail={selectedId && <RequestDetail workOrderId={selectedId} />}
      placeholder={{ icon: 'clipboard-text-outline', title: t('selectTitle'), message: t('selectMessage') }}
    >
      <TabScreen title={customer?.name ?? t('common:tabs.Requests')}>
        <RecordList
          items={openRequests}
          renderItem={renderCard}
          header={<RequestsHeader hasOpenRequests={openRequests.length > 0} />}
          empty={
            <EmptyState
              icon="clipboard-check-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage', { company: company.name })}
            />
          }
          footer={<FinishedRequests workOrders={finishedRequests} onOpen={openRow} />}
        />
        <FloatingButton {...newRequestAction} />
      </TabScreen>
    </SplitView>
  );
}
