import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { listAvailableActions } from '#repositories/workOrders/workOrderActions.js';
import { useTimer } from '../labor/useTimer.js';

/** Returns a function that stops the timer on `workOrder` and opens its signature screen; null if it cannot be signed. */
export function useSignAction(workOrder) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { stopTimerOn } = useTimer();
  const [openSignature] = useAsyncAction(async () => {
    if (await stopTimerOn(workOrder.id)) navigation.navigate('Signature', { workOrderId: workOrder.id });
  });
  return listAvailableActions(user, workOrder).includes('sign') ? openSignature : null;
}
