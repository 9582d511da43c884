import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { SHIP_TO_KINDS } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { CreatableRecordField } from '#components/organisms/CreatableRecordField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { WarehouseField } from '#components/organisms/inventory/WarehouseField.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { usePartFigures } from '#hooks/useInventory.js';
import { useCompany, useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { getNewPurchaseOrderValues } from '#repositories/purchaseOrderList.js';

const FIELD_NAMES = ['supplierId', 'shipToKind', 'shipToId', 'receiveWarehouseId', 'notes'];

/** Edits the draft `purchaseOrderId`, or creates one: for `supplierId`, or with a first line of `partId`. */
export function PurchaseOrderFormScreen({ navigation, route }) {
  const { purchaseOrderId, supplierId, partId } = route.params ?? {};
  const { t } = useTranslation('purchasing');
  const { database } = useSession().syncClient;
  const { addressText } = useCompany();
  const purchaseOrder = useRow('purchaseOrder', purchaseOrderId);
  const part = useRow('part', partId);
  const figures = usePartFigures(partId);
  const shipToOptions = useEnumOptions(SHIP_TO_KINDS);

  function addFirstLine(mutation) {
    const qtyOrdered = figures.toOrder === '0' ? '1' : figures.toOrder;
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
  const { shipToKind, receiveWarehouseId } = form.values;

  /** An order that ships to a warehouse is received there, so one field sets both. */
  function setShipping(kind, warehouseId) {
    form.setValues({
      shipToKind: kind,
      receiveWarehouseId: warehouseId,
      shipToId: kind === 'warehouse' ? warehouseId : null,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(purchaseOrderId ? 'orders.editTitle' : 'orders.newTitle')}
      subtitle={purchaseOrder?.number ?? part?.name}
      submitLabel={purchaseOrderId ? undefined : t('orders.createDraft')}
    >
      <CreatableRecordField entity="supplier" isClearable={false} {...form.getField('supplierId')} />
      <ChipsField
        options={shipToOptions}
        hint={shipToKind === 'company' && addressText}
        {...form.getField('shipToKind')}
        onChange={(kind) => kind !== shipToKind && setShipping(kind, receiveWarehouseId)}
      />
      {shipToKind === 'customer' ? (
        <RecordField
          entity="customer"
          isClearable={false}
          hint={t('noStockChange')}
          {...form.getField('shipToId')}
          label={t('orders.receivingCustomer')}
        />
      ) : (
        <WarehouseField
          isClearable={false}
          hint={t('orders.warehouseHint')}
          {...form.getField('receiveWarehouseId')}
          onChange={(id) => setShipping(shipToKind, id)}
        />
      )}
      <TextField kind="multiline" hint={t('orders.notesHint')} {...form.getField('notes')} label={t('orders.notes')} />
    </FormScreen>
  );
}
