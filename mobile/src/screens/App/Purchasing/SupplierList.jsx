export function SupplierList() {
  return null;
}
