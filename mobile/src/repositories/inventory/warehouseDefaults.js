import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';

/** Returns the warehouse that `user` takes parts from: their default, else the only one; null when they must choose. */
export function selectSourceWarehouse(warehouses, user) {
  const activeWarehouses = warehouses.filter((warehouse) => !warehouse.archivedAt);
  const defaultWarehouse = activeWarehouses.find(({ id }) => id === user.defaultWarehouseId);
  return defaultWarehouse ?? (activeWarehouses.length === 1 ? activeWarehouses[0] : null);
}

/** Returns the oldest site, else the oldest truck, else null. It receives deliveries unless the user picks another. */
export function selectMainWarehouse(warehouses) {
  const activeWarehouses = warehouses.filter((warehouse) => !warehouse.archivedAt).sort(compareByCreation);
  return activeWarehouses.find(({ kind }) => kind === 'site') ?? activeWarehouses[0] ?? null;
}

/** Returns the main warehouse among those other than `warehouseId`: the usual other end of its transfers. */
export function selectCounterpartWarehouse(warehouses, warehouseId) {
  return selectMainWarehouse(warehouses.filter(({ id }) => id !== warehouseId));
}

/** Returns the warehouse fields that a new movement starts with. A transfer goes to the user's own warehouse. */
export function selectMovementWarehouses(warehouses, user, { kind, warehouseId }) {
  const ownId = selectSourceWarehouse(warehouses, user)?.id;
  if (kind !== 'transfer') return { warehouseId: warehouseId ?? ownId };

  const sourceId = warehouseId ?? selectCounterpartWarehouse(warehouses, ownId)?.id ?? ownId;
  return { warehouseId: sourceId, destinationWarehouseId: sourceId === ownId ? null : ownId };
}
