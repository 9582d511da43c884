import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { ListRow } from '../../molecules/ListRow.jsx';

/** A row that names `workOrder`. It takes the other props of ListRow. */
export function WorkOrderLinkRow({ workOrder, ...rowProps }) {
  const { t } = useTranslation('workOrders');
  const customer = useRow('customer', workOrder.customerId);
  return (
    <ListRow
      title={getWorkOrderTitle(workOrder)}
      subtitle={joinDetails(
        workOrder.number ?? t('pendingNumber'),
        customer?.name,
        t(`terms:value.${workOrder.status}`),
      )}
      {...rowProps}
    />
  );
}
