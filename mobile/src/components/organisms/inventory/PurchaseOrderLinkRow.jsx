import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';

/** A row that opens `purchaseOrder`. It ends in the status unless `trailing` is given. */
export function PurchaseOrderLinkRow({ purchaseOrder, trailing }) {
  const { id, number, status, supplierId, sentAt, createdAt } = purchaseOrder;
  const { t } = useTranslation('workOrders');
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const supplier = useRow('supplier', supplierId);

  return (
    <ListRow
      title={number ?? t('pendingNumber')}
      subtitle={joinDetails(supplier?.name, formatDay(sentAt ?? createdAt))}
      trailing={trailing ?? <StatusBadge status={status} />}
      onPress={() => navigation.navigate('PurchaseOrder', { purchaseOrderId: id })}
    />
  );
}
