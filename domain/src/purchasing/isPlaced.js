/** Whether the supplier is meant to deliver, or to have delivered, a purchase order. */
export function isPlaced({ status }) {
  return status !== 'draft' && status !== 'cancelled';
}
