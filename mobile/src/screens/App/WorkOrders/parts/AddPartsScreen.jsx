import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomFieldInputs } from '#components/organisms/CustomFieldInputs.jsx';
import { FirstWarehousePrompt } from '#components/organisms/inventory/FirstWarehousePrompt.jsx';
import { PartPickerScreen } from '#components/organisms/inventory/PartPickerScreen.jsx';
import { PartPickerRow } from '#components/organisms/inventory/PartPickerRow.jsx';
import { ShortageWarning } from '#components/organisms/inventory/ShortageWarning.jsx';
import { WarehouseSelector } from '#components/organisms/inventory/WarehouseSelector.jsx';
import { WarehouseSheet } from '#components/organisms/inventory/WarehouseSheet.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useSourceWarehouse } from '#hooks/inventory/useInventory.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { ExtraChargeSheet } from './ExtraChargeSheet.jsx';
import { usePartUsagesForm } from './usePartUsagesForm.js';

/** Records used parts on `workOrderId`. With `plannedPartId`, that part's remaining quantity is already entered. */
export function AddPartsScreen({ navigation, route }) {
  const { workOrderId, plannedPartId } = route.params;
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const workOrder = useRow('workOrder', workOrderId);
  const plannedParts = useRows('plannedPart', { workOrderId });
  const hasWarehouses = useRows('warehouse', { archivedAt: null }).length > 0;
  const sourceWarehouse = useSourceWarehouse();
  const [chosenWarehouseId, setChosenWarehouseId] = useState(null);
  const warehouse = useRow('warehouse', chosenWarehouseId) ?? sourceWarehouse;
  const form = usePartUsagesForm({ workOrderId, plannedPartId, warehouse, onSaved: () => navigation.goBack() });

  const unusedParts = useMemo(() => plannedParts.filter(({ remainingQty }) => remainingQty !== '0'), [plannedParts]);
  const suggestedIds = useMemo(() => unusedParts.map(({ partId }) => partId), [unusedParts]);
  const screenProps = { title: t('usage.add'), subtitle: workOrder?.number };

  if (!hasWarehouses) {
    return (
      <Screen isModal {...screenProps}>
        <ScrollContent>
          <FirstWarehousePrompt onCreate={() => showOverlay(WarehouseSheet)} />
        </ScrollContent>
      </Screen>
    );
  }

  function renderPart(part) {
    const quantity = parseTypedQuantity(form.values.quantities[part.id]);
    const plannedQuantity = unusedParts.find(({ partId }) => partId === part.id)?.remainingQty;
    return (
      <PartPickerRow form={form} part={part} warehouse={warehouse} initialQuantity={plannedQuantity}>
        {warehouse && <ShortageWarning part={part} warehouse={warehouse} quantity={quantity} />}
        {quantity.gt(0) && <CustomFieldInputs form={form.getUsageForm(part.id)} />}
      </PartPickerRow>
    );
  }

  async function addCharge() {
    const chargeId = await showOverlay(ExtraChargeSheet, { workOrderId });
    if (chargeId && form.enteredIds.length === 0) navigation.goBack();
  }

  const chargeAction = { label: t('charge.addInstead'), variant: 'outlined', onPress: addCharge };

  return (
    <PartPickerScreen
      form={form}
      submitLabel={t('usage.submit', { count: form.enteredIds.length })}
      warehouse={warehouse}
      suggestedIds={suggestedIds}
      suggestedTitle={t('planned.title')}
      header={
        <WarehouseSelector
          label={t('takeFrom')}
          warehouse={warehouse}
          onChange={isEmployee(role) && setChosenWarehouseId}
        />
      }
      noMatchesAction={canWrite(role, 'extraCharge', 'create') && chargeAction}
      renderPart={renderPart}
      {...screenProps}
    />
  );
}
