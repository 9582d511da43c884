import { SHIP_TO_KINDS } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { CreatableRecordField } from '#components/organisms/CreatableRecordField.jsx';
import { WarehouseField } from '#components/organisms/inventory/WarehouseField.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useCompany } from '#hooks/useRows.js';

/** The supplier and destination of a purchase order, which cannot change once it is sent. */
export function DraftFields({ form }) {
  const { shipToKind, receiveWarehouseId } = form.values;
  const { t } = useTranslation('purchasing');
  const { addressText } = useCompany();
  const shipToOptions = useEnumOptions(SHIP_TO_KINDS);

  /** An order that ships to a warehouse is received there, so one field sets both. */
  function setShipping(kind, warehouseId) {
    form.setValues({
      shipToKind: kind,
      receiveWarehouseId: warehouseId,
      shipToId: kind === 'warehouse' ? warehouseId : null,
    });
  }

  return (
    <>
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
    </>
  );
}
