export function PurchaseOrderList() {
  return null;
}
