import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { StockMovementSheet } from './StockMovementSheet.jsx';

/** Returns the actions that change stock, for a part, a warehouse or both. Only the office gets `adjustAction`. */
export function useStockActions({ partId, warehouseId }) {
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();

  function buildAction(kind, icon) {
    const onPress = () => showOverlay(StockMovementSheet, { kind, partId, warehouseId });
    return { icon, label: t(`movement.${kind}.action`), onPress };
  }

  return {
    countAction: buildAction('count', 'clipboard-list-outline'),
    transferAction: buildAction('transfer', 'swap-horizontal'),
    adjustAction: isOffice(role) && buildAction('adjustment', 'plus-minus-variant'),
  };
}
