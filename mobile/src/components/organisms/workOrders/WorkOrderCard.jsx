import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { sizes, spacing } from '#themes/layout.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Touchable } from '../../atoms/Touchable.jsx';
import { StripedCard } from './StripedCard.jsx';
import { useAssignWorkOrder } from './useAssignWorkOrder.js';
import { useWorkOrderTiming } from './useWorkOrderTiming.js';

/** A work order in a staff list. `onOpen` receives its id, and must keep its identity between renders. */
export const WorkOrderCard = memo(function WorkOrderCard({ workOrder, isSelected, onOpen }) {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const { text, isOverdue } = useWorkOrderTiming(workOrder);
  const assignWorkOrder = useAssignWorkOrder();
  const customer = useRow('customer', workOrder.customerId);
  const branch = useRow('branch', workOrder.branchId);
  const ownEquipment = useRow('equipment', workOrder.customerId ? null : workOrder.equipmentId);

  const street = (branch?.address ?? customer?.address)?.split(/[,\n]/)[0];
  const subtitle = ownEquipment
    ? joinDetails(t('ownEquipment'), getEquipmentTitle(ownEquipment))
    : joinDetails(customer?.name, street);
  const canAssign = workOrder.status === 'new' && isOffice(role);

  // Assign lies over the card instead of inside it, so that screen readers reach it as a button of its own.
  return (
    <View>
      <StripedCard
        workOrder={workOrder}
        subtitle={subtitle}
        footnote={text}
        footnoteColor={isOverdue ? 'error' : undefined}
        trailing={canAssign && <View style={styles.assignSpace} />}
        isSelected={isSelected}
        onPress={() => onOpen(workOrder.id)}
      />
      {canAssign && (
        <Touchable onPress={() => assignWorkOrder(workOrder)} style={styles.assignButton}>
          <AppText variant="small" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {t('action.assign')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  assignSpace: { width: 56 },
  assignButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
