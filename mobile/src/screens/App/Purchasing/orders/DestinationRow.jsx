import { useTranslation } from 'react-i18next';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { getWarehouseIcon } from '#components/organisms/inventory/getWarehouseIcon.js';
import { useRow } from '#hooks/useRows.js';

/** Where the deliveries of `purchaseOrder` go: into a warehouse, or to a customer. Other props go to DetailRow. */
export function DestinationRow({ purchaseOrder: { shipToKind, shipToId, receiveWarehouseId }, ...rowProps }) {
  const { t } = useTranslation('purchasing');
  const customer = useRow('customer', shipToId);
  const warehouse = useRow('warehouse', receiveWarehouseId);

  if (shipToKind === 'customer')
    return <DetailRow icon="domain" label={t('shipsToCustomer')} value={customer?.name} {...rowProps} />;
  return <DetailRow icon={getWarehouseIcon(warehouse)} label={t('goesInto')} value={warehouse?.name} {...rowProps} />;
}
