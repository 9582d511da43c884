import { useNavigation } from '@react-navigation/native';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { isPastDue } from '@wrenchbook/domain/workOrders/workOrderDates.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '#components/atoms/Badge.jsx';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { AssigneeAvatars } from '#components/organisms/workOrders/AssigneeAvatars.jsx';
import { EquipmentRow } from '#components/organisms/workOrders/EquipmentRow.jsx';
import { useAssignWorkOrder } from '#components/organisms/workOrders/useAssignWorkOrder.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useToday } from '#hooks/useNow.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** The site, contact, equipment, assignees and due date of `workOrder`. */
export function WorkOrderFacts({ workOrder, canEdit }) {
  const { t } = useTranslation('workOrders');
  const { formatDay } = useFormatters();
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const assignWorkOrder = useAssignWorkOrder();
  const today = useToday();
  const customer = useRow('customer', workOrder.customerId);
  const branch = useRow('branch', workOrder.branchId);
  const contact = useRow('contact', workOrder.contactId);
  const equipment = useRow('equipment', workOrder.equipmentId);
  const assigneeNames = useUserNames(workOrder.assigneeIds);

  const { dueDate, customerReference } = workOrder;
  const siteName = joinDetails(customer?.name, branch?.name);
  const address = branch?.address ?? customer?.address;
  const phoneOwner = [contact, customer].find((row) => row?.phone);

  return (
    <RowGroup>
      {customer && (
        <DetailRow
          icon="map-marker-outline"
          label={address ? siteName : t('terms:field.customerId')}
          value={address ?? siteName}
          onPress={() => navigation.push('Customer', { customerId: customer.id })}
        />
      )}
      {Boolean(contact ?? customer?.phone) && (
        <DetailRow
          icon="account-outline"
          label={t('terms:field.contactId')}
          value={contact?.name ?? customer.phone}
          accessory={<ContactButtons contact={phoneOwner ? { ...phoneOwner, email: null } : contact} />}
        />
      )}
      {equipment && <EquipmentRow equipment={equipment} workOrder={workOrder} />}
      <DetailRow
        icon="account-hard-hat-outline"
        label={t('terms:field.assigneeIds')}
        value={assigneeNames || t('nobodyYet')}
        trailing={assigneeNames ? <AssigneeAvatars userIds={workOrder.assigneeIds} /> : undefined}
        onPress={canEdit && isOffice(role) ? () => assignWorkOrder(workOrder) : undefined}
      />
      {Boolean(dueDate) && (
        <DetailRow
          icon="calendar-blank-outline"
          label={t('terms:field.dueDate')}
          value={formatDay(dueDate)}
          badge={isPastDue(workOrder, today) && <Badge tone="error" label={t('overdue')} />}
        />
      )}
      {Boolean(customerReference) && (
        <DetailRow icon="pound" label={t('terms:field.customerReference')} value={customerReference} />
      )}
      {Boolean(equipment?.model) && (
        <DetailRow
          icon="book-open-page-variant-outline"
          label={t('knowledgeBase')}
          value={t('searchArticles', { model: equipment.model })}
          onPress={() => navigation.push('Articles', { query: equipment.model })}
        />
      )}
    </RowGroup>
  );
}
