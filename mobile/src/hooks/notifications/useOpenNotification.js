import { useNavigation } from '@react-navigation/native';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useHasRoute } from '../routing/useHasRoute.js';
import { useSave } from '../useSave.js';

/** The screen of each entity. Its route takes the parameter `<entity>Id`. */
const RECORD_ROUTES = {
  workOrder: 'WorkOrder',
  customer: 'Customer',
  equipment: 'Equipment',
  hoursBank: 'HoursBank',
  part: 'Part',
  purchaseOrder: 'PurchaseOrder',
  article: 'Article',
};

/** Returns `openNotification(notification)`, which marks it read and opens its record, or the inbox without one. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const hasRoute = useHasRoute();
  const save = useSave();

  return function openNotification(notification) {
    const { entity, rowId } = notification;
    save(buildUpdate('notification', notification, { read: true }));
    if (hasRoute(RECORD_ROUTES[entity])) navigation.push(RECORD_ROUTES[entity], { [`${entity}Id`]: rowId });
    else navigation.navigate('Inbox');
  };
}
