import { useTranslation } from 'react-i18next';
import { PartPickerScreen } from '#components/organisms/inventory/PartPickerScreen.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { usePartLinesForm } from '#hooks/forms/usePartLinesForm.js';
import { useRow } from '#hooks/useRows.js';

/** Plans parts for `workOrderId`. */
export function PlanPartsScreen({ route }) {
  const { workOrderId } = route.params;
  const { t } = useTranslation('inventory');
  const workOrder = useRow('workOrder', workOrderId);
  const form = usePartLinesForm('plannedPart', 'qty', { workOrderId });

  return (
    <PartPickerScreen
      form={form}
      title={t('planned.add')}
      subtitle={workOrder?.number}
      submitLabel={t('planned.submit', { count: form.enteredIds.length })}
      renderPart={(part) => <PartPickerRow form={form} part={part} />}
    />
  );
}
