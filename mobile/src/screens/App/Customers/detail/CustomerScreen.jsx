import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '#components/molecules/SegmentedControl.jsx';
import { AttachmentsSection } from '#components/organisms/attachments/AttachmentsSection.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useCustomerWorkOrders } from '#hooks/customers/useCustomerWorkOrders.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useNewWorkAction } from '#hooks/workOrders/useNewWorkAction.js';
import { readableWidth, spacing } from '#themes/layout.js';
import { CustomerEquipment } from './CustomerEquipment.jsx';
import { CustomerOverview } from './CustomerOverview.jsx';
import { CustomerWorkOrders } from './CustomerWorkOrders.jsx';

export function CustomerDetail({ customer }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const [view, setView] = useState('overview');
  const customerId = customer.id;
  const { workOrders, olderPages } = useCustomerWorkOrders(customerId);
  const newWorkOrderAction = useNewWorkAction({ customerId });
  const canEdit = canWrite(role, 'customer', 'update');
  const menuActions = useRemovalActions('customer', customer, {
    deleteMessage: t('deleteMessage'),
    inUseErrorCode: workOrders.length > 0 ? 'customer_has_work_orders' : undefined,
    onDeleted: useCloseDetail(),
  });
  const actions = useDetailActions({
    title: customer.name,
    menuActions,
    onEdit: canEdit ? () => navigation.navigate('CustomerForm', { customerId }) : undefined,
  });
  const views = ['overview', 'equipment', 'workOrders', ...(isEmployee(role) ? ['files'] : [])];

  return (
    <Screen title={customer.name} actions={actions} primaryAction={customer.archivedAt ? null : newWorkOrderAction}>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'overview' && <CustomerOverview customer={customer} />}
      {view === 'equipment' && <CustomerEquipment customerId={customerId} />}
      {view === 'workOrders' && <CustomerWorkOrders workOrders={workOrders} olderPages={olderPages} />}
      {view === 'files' && (
        <ScrollContent isRefreshable>
          <AttachmentsSection ownerType="customer" ownerId={customerId} canEdit={canEdit} />
        </ScrollContent>
      )}
    </Screen>
  );
}

export function CustomerScreen({ route }) {
  const customer = useRow('customer', route.params.customerId);
  return customer ? (
    <CustomerDetail key={customer.id} customer={customer} />
  ) : (
    <MissingRecordScreen entity="customer" />
  );
}

const styles = StyleSheet.create({
  viewSwitch: { ...readableWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
