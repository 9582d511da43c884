import Big from 'big.js';
import { DomainError } from '../errors/DomainError.js';

export const PURCHASE_ORDER_STATUSES = ['draft', 'sent', 'partially_received', 'received', 'cancelled'];
export const SHIP_TO_KINDS = ['company', 'warehouse', 'customer'];
/** The statuses whose lines count toward "to receive". */
export const RECEIVABLE_STATUSES = ['sent', 'partially_received'];

export function isReceivable(purchaseOrder) {
  return RECEIVABLE_STATUSES.includes(purchaseOrder.status);
}

/** Returns, as a Big, how much of `line` has not been received. */
export function getRemainingQuantity(line) {
  return new Big(line.qtyOrdered).minus(line.qtyReceived);
}

export function assertDraft(purchaseOrder) {
  if (purchaseOrder.status === 'draft') return;
  throw new DomainError('purchase_order_not_draft', `purchase order ${purchaseOrder.id} is ${purchaseOrder.status}`);
}
