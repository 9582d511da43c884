import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useInventoryFigures, useReorderSuggestions } from '#hooks/inventory/useInventory.js';
import { useRow, useRowsByIds } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { getNewPurchaseOrderValues } from '#repositories/inventory/purchaseOrderList.js';
import { DraftFields } from './DraftFields.jsx';

const FIELD_NAMES = ['supplierId', 'shipToKind', 'shipToId', 'receiveWarehouseId', 'notes'];

/** Edits `purchaseOrderId`, or creates a draft: for `supplierId`, or with a first line of `partId`. */
export function PurchaseOrderFormScreen({ navigation, route }) {
  const { purchaseOrderId, supplierId, partId } = route.params ?? {};
  const { t } = useTranslation('purchasing');
  const { database } = useSession().syncClient;
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);
  const part = useRow('part', partId);
  const [suggestion] = useReorderSuggestions(useInventoryFigures(useRowsByIds('part', [partId]), { partId }));

  function addFirstLine(mutation) {
    const qtyOrdered = Number(suggestion?.suggestedQty) > 0 ? suggestion.suggestedQty : '1';
    return [mutation, buildCreate('purchaseOrderLine', { purchaseOrderId: mutation.rowId, partId, qtyOrdered })];
  }

  const form = useEntityForm({
    entity: 'purchaseOrder',
    row: purchaseOrder,
    fieldNames: FIELD_NAMES,
    initialValues: purchaseOrder ? {} : getNewPurchaseOrderValues(database, { supplierId, part }),
    getRequiredFields: ({ shipToKind }) => [shipToKind === 'customer' ? 'shipToId' : 'receiveWarehouseId'],
    extendSave: part ? addFirstLine : undefined,
    onSaved: (id) =>
      purchaseOrderId ? navigation.goBack() : navigation.replace('PurchaseOrder', { purchaseOrderId: id }),
  });

  return (
    <FormScreen
      form={form}
      title={t(purchaseOrderId ? 'orders.editTitle' : 'orders.newTitle')}
      subtitle={purchaseOrder?.number ?? part?.name}
      submitLabel={purchaseOrderId ? undefined : t('orders.createDraft')}
    >
      {form.values.status === 'draft' && <DraftFields form={form} />}
      <TextField kind="multiline" hint={t('orders.notesHint')} {...form.getField('notes')} label={t('orders.notes')} />
    </FormScreen>
  );
}
