export function LaborBillingMessage() {
  return null;
}
