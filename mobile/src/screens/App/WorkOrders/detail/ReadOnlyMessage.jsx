import { isReadOnly } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';

/** Says why the user cannot add to `workOrder`. */
export function ReadOnlyMessage({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const cause = isReadOnly(workOrder) ? workOrder.status : 'notAssigned';
  return <InlineMessage tone="neutral" icon="lock-outline" message={t(`readOnly.${cause}`)} />;
}
