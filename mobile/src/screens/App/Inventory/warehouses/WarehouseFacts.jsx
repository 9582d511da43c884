import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useStockValue } from '#hooks/inventory/useInventory.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { sortByText } from '#repositories/sortByText.js';
import { DefaultUsersSheet } from './DefaultUsersSheet.jsx';

export function WarehouseFacts({ warehouse }) {
  const { t } = useTranslation('inventory');
  const { formatAmount } = usePartFormatters();
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const users = sortByText(useRows('user', { defaultWarehouseId: warehouse.id, active: true }));
  const stockValue = useStockValue({ warehouseId: warehouse.id });
  const canAssign = !warehouse.archivedAt && canWrite(role, 'user', 'update', 'defaultWarehouseId');

  return (
    <>
      <ArchivedMessage entity="warehouse" row={warehouse} />
      <RowGroup>
        <DetailRow
          icon="account-outline"
          label={t('warehouses.defaultFor')}
          value={users.map(({ name }) => name).join(', ') || t('workOrders:nobodyYet')}
          onPress={canAssign ? () => showOverlay(DefaultUsersSheet, { warehouse }) : undefined}
        />
        {Boolean(warehouse.address) && (
          <DetailRow icon="map-marker-outline" label={t('terms:field.address')} value={warehouse.address} />
        )}
        {Boolean(stockValue) && (
          <DetailRow icon="cash-multiple" label={t('stockValue')} value={formatAmount(stockValue)} />
        )}
      </RowGroup>
      <CustomFieldValues entity="warehouse" row={warehouse} />
    </>
  );
}
