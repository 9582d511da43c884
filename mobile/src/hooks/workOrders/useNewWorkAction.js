import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../useRows.js';

/** Returns the button that starts a portal request or a work order with the route `params`; null if the role may not. */
export function useNewWorkAction(params) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  if (!canWrite(role, 'workOrder', 'create')) return null;

  const isRequest = role === 'portal';
  return {
    icon: 'plus',
    label: isRequest ? t('newRequest') : t('workOrders:form.newTitle'),
    onPress: () => navigation.navigate(isRequest ? 'RequestForm' : 'WorkOrderForm', params),
  };
}
