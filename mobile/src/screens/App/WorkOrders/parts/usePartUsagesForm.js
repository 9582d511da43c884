import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { buildCustomFieldSchemas } from '#hooks/forms/buildCustomFieldSchemas.js';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';

const getUsagePath = (partId, path) => `usages.${partId}.${path}`;

/** A `useQuantitiesForm` that saves one usage per part. `getUsageForm(partId)` binds that usage's custom fields. */
export function usePartUsagesForm({ workOrderId, plannedPartId, warehouse, onSaved }) {
  const { t } = useTranslation('inventory');
  const { syncClient } = useSession();
  const { showSuccess, showLateWorkError } = useToast();
  const plannedPart = useRow('plannedPart', plannedPartId);
  const customFieldDefinitions = useCustomFieldDefinitions('partUsage');

  function getRowSchemas(partId) {
    const entries = Object.entries(buildCustomFieldSchemas(customFieldDefinitions));
    return Object.fromEntries(entries.map(([path, schema]) => [getUsagePath(partId, path), schema]));
  }

  async function handleSubmit(rows, { usages }) {
    if (!warehouse) throw createRequiredError('warehouseId');
    const buildUsage = ({ id, quantity }) =>
      buildCreate('partUsage', { workOrderId, warehouseId: warehouse.id, partId: id, quantity, ...usages?.[id] });
    const { isLate } = await syncClient.save(rows.map(buildUsage));
    if (isLate) showLateWorkError();
    else showSuccess(t('usage.added', { count: rows.length }));
    onSaved();
  }

  const form = useQuantitiesForm({
    initialQuantities: plannedPart ? { [plannedPart.partId]: plannedPart.remainingQty } : {},
    getRowSchemas,
    onSubmit: handleSubmit,
  });
  const getUsageForm = (partId) => ({
    customFieldDefinitions,
    getField: (path) => form.getField(getUsagePath(partId, path)),
  });
  return { ...form, getUsageForm };
}
