import { useNavigation } from '@react-navigation/native';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { calculateLineAmount, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { isOpen } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { TotalCard } from '#components/organisms/inventory/TotalCard.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { sortOldestFirst } from '#repositories/ordering.js';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';
import { ExtraChargeRow } from './ExtraChargeRow.jsx';
import { ExtraChargeSheet } from './ExtraChargeSheet.jsx';
import { PartUsageRow } from './PartUsageRow.jsx';
import { PlannedPartRow } from './PlannedPartRow.jsx';
import { PlanProgress } from './PlanProgress.jsx';

export function PartsTab({ workOrder, canEdit }) {
  const { id: workOrderId, partsBillingType } = workOrder;
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const plannedParts = sortOldestFirst(useRows('plannedPart', { workOrderId }));
  const usages = sortOldestFirst(useRows('partUsage', { workOrderId }));
  const charges = sortOldestFirst(useRows('extraCharge', { workOrderId }));

  const hasPrices = canRead(role, 'partUsage', 'unitPrice');
  const canPlan = canEdit && isOpen(workOrder) && canWrite(role, 'plannedPart', 'create');
  const canCharge = canEdit && canWrite(role, 'extraCharge', 'create');
  const amounts = [...usages, ...charges].map(({ quantity, unitPrice }) => calculateLineAmount(quantity, unitPrice));
  const planAction = { label: t('planned.add'), onPress: () => navigation.navigate('PlanParts', { workOrderId }) };
  const chargeAction = { label: t('charge.add'), onPress: () => showOverlay(ExtraChargeSheet, { workOrderId }) };

  return (
    <ScrollContent isRefreshable>
      {canEdit ? (
        <ActionButton
          variant="primary"
          icon="plus"
          label={t('usage.add')}
          onPress={() => navigation.navigate('AddParts', { workOrderId })}
        />
      ) : (
        <ReadOnlyMessage workOrder={workOrder} />
      )}
      <Section title={t('planned.title')} action={canPlan && planAction} emptyText={canPlan && t('planned.empty')}>
        {isOpen(workOrder) && plannedParts.length > 0 && <PlanProgress plannedParts={plannedParts} />}
        {plannedParts.map((plannedPart) => (
          <PlannedPartRow key={plannedPart.id} plannedPart={plannedPart} workOrder={workOrder} canEdit={canEdit} />
        ))}
      </Section>
      <Section title={t('usage.title')} emptyText={t('usage.empty')}>
        {usages.map((usage) => (
          <PartUsageRow key={usage.id} usage={usage} canEdit={canEdit} hasPrices={hasPrices} />
        ))}
      </Section>
      <Section title={t('charge.title')} action={canCharge && chargeAction} emptyText={canCharge && t('charge.empty')}>
        {charges.map((charge) => (
          <ExtraChargeRow key={charge.id} charge={charge} isEditable={canCharge} hasPrices={hasPrices} />
        ))}
      </Section>
      {hasPrices && amounts.length > 0 && (
        <TotalCard
          label={t('usage.total')}
          amount={sumDecimals(amounts)}
          badge={
            partsBillingType !== 'chargeable' && <Badge tone="info" label={t(`terms:value.${partsBillingType}`)} />
          }
        />
      )}
    </ScrollContent>
  );
}
