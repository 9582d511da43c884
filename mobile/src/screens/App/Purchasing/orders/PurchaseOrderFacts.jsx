import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useCompany, useRow } from '#hooks/useRows.js';
import { DestinationRow } from './DestinationRow.jsx';

export function PurchaseOrderFacts({ purchaseOrder }) {
  const { status, supplierId, shipToKind, shipToId, sentAt, notes } = purchaseOrder;
  const { t } = useTranslation('purchasing');
  const { formatDayTime } = useFormatters();
  const navigation = useNavigation();
  const company = useCompany();
  const supplier = useRow('supplier', supplierId);
  const warehouse = useRow('warehouse', shipToId);
  const address = warehouse ? (warehouse.address ?? warehouse.name) : (company.addressText ?? company.name);

  return (
    <RowGroup>
      <DetailRow
        icon="storefront-outline"
        label={t('terms:field.supplierId')}
        value={supplier?.name}
        badge={<StatusBadge status={status} />}
        onPress={() => navigation.navigate('Supplier', { supplierId })}
      />
      {shipToKind !== 'customer' && (
        <DetailRow icon="map-marker-outline" label={t('terms:field.shipToKind')} value={address} />
      )}
      <DestinationRow purchaseOrder={purchaseOrder} />
      {Boolean(sentAt) && <DetailRow icon="send-outline" label={t('orders.sentAt')} value={formatDayTime(sentAt)} />}
      {Boolean(notes) && <DetailRow icon="note-text-outline" label={t('orders.notes')} value={notes} />}
    </RowGroup>
  );
}
