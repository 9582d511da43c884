export function getWarehouseIcon(warehouse) {
  return warehouse?.kind === 'truck' ? 'truck-outline' : 'warehouse';
}
