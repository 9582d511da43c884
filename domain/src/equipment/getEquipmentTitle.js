export function getEquipmentTitle(equipment) {
  return equipment.name ?? equipment.model ?? equipment.serial;
}
