import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { serializeQuantity, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useTranslation } from 'react-i18next';
import { PartPicker } from '#components/organisms/inventory/PartPicker.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';

/** Plans parts for `workOrderId`. A part that is already planned gets the quantity added. */
export function PlanPartsScreen({ navigation, route }) {
  const { workOrderId } = route.params;
  const { t } = useTranslation('inventory');
  const { syncClient } = useSession();
  const workOrder = useRow('workOrder', workOrderId);
  const plannedParts = useRows('plannedPart', { workOrderId });

  function buildMutation({ id, quantity }) {
    const plannedPart = plannedParts.find(({ partId }) => partId === id);
    if (!plannedPart) return buildCreate('plannedPart', { workOrderId, partId: id, qty: quantity });
    return buildUpdate('plannedPart', plannedPart, {
      qty: serializeQuantity(sumDecimals([plannedPart.qty, quantity])),
    });
  }

  async function handleSubmit(rows) {
    await syncClient.save(rows.map(buildMutation));
    navigation.goBack();
  }

  const form = useQuantitiesForm({ onSubmit: handleSubmit });
  return (
    <PartPicker
      form={form}
      title={t('planned.add')}
      subtitle={workOrder?.number}
      submitLabel={t('planned.submit', { count: form.enteredIds.length })}
      renderPart={(part) => <PartPickerRow form={form} part={part} />}
    />
  );
}
