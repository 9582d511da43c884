import { isReceivable } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';

const MENU_NAMES_BY_STATUS = {
  draft: ['share', 'cancel', 'delete'],
  sent: ['share', 'email', 'cancel'],
  partially_received: ['share', 'email', 'closeRest'],
  received: ['share'],
  cancelled: [],
};

/** Returns the names of the actions in the menu of `purchaseOrder`. */
export function listMenuActionNames(purchaseOrder) {
  return MENU_NAMES_BY_STATUS[purchaseOrder.status];
}

/** Returns the name of the primary action, or null for a finished `purchaseOrder`. */
export function selectNextActionName(purchaseOrder, lines) {
  if (purchaseOrder.status === 'draft') return lines.length > 0 ? 'send' : 'addLines';
  return isReceivable(purchaseOrder) ? 'receive' : null;
}
