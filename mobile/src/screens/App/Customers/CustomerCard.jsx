import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { BadgeRow } from '#components/molecules/BadgeRow.jsx';
import { ContactButtons } from '#components/molecules/ContactButtons.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { useCurrentUser, useRows } from '#hooks/useRows.js';

/** `onOpen` receives the customer's id, and must keep its identity between renders. */
export const CustomerCard = memo(function CustomerCard({ customer, isSelected, onOpen }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  // Only the office holds every open work order, so only its count is complete.
  const openCount = useRows('workOrder', isOffice(role) ? { customerId: customer.id } : null).filter(isOpen).length;

  return (
    <ListCard
      leading={<Avatar name={customer.name} size={40} />}
      title={customer.name}
      titleLines={2}
      subtitle={customer.address ?? customer.phone}
      accessory={customer.phone && <ContactButtons contact={{ name: customer.name, phone: customer.phone }} />}
      isSelected={isSelected}
      onPress={() => onOpen(customer.id)}
    >
      <BadgeRow
        badges={[
          openCount > 0 && { tone: 'info', label: t('openOrders', { count: openCount }) },
          customer.archivedAt && { label: t('common:archived') },
        ]}
      />
    </ListCard>
  );
});
