export function PortalEquipmentScreen() {
  return null;
}
