import assert from 'node:assert/strict';
import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { createAccountStorage } from '@wrenchbook/mobile/services/storage/createAccountStorage.js';
import { openSyncClient } from '@wrenchbook/mobile/sync/openSyncClient.js';
import { COUNTER_SKU } from './setUpCompany.js';

const sumField = (rows, field) => sumDecimals(rows.map((row) => row[field]));

function assertSameAmount(actual, expected, description) {
  assert.ok(expected.eq(actual), `${description} is ${actual}, expected ${expected}`);
}

/** Holds at every step: a confirmed save shows once, whether it is pending, applied or pulled. */
export function assertCounterStock({ client, confirmedMutations }) {
  if (!client?.store.getState().hasRows) return;
  const [{ id: partId }] = client.database.listRows('part', { sku: COUNTER_SKU });
  const adjustments = confirmedMutations.map(({ fields }) => fields).filter((fields) => fields.partId === partId);
  const onHand = sumField(client.database.listRows('stock', { partId }), 'onHand');
  assertSameAmount(onHand, sumField(adjustments, 'quantity'), "the counter part's stock on the admin's device");
}

/** Opens a second client on the device's storage, as a restart at this moment would. */
export async function assertStoredCounterStock({ httpClient, keyValueStorage, confirmedMutations }) {
  const client = await openSyncClient({
    user: httpClient.user,
    storage: createAccountStorage(keyValueStorage, 'test'),
  });
  // A save is confirmed only after its write.
  const isUnconfirmed = ({ id }) => !confirmedMutations.some((mutation) => mutation.id === id);
  const unconfirmedMutations = client.store.getState().pendingMutations.filter(isUnconfirmed);
  assertCounterStock({ client, confirmedMutations: [...confirmedMutations, ...unconfirmedMutations] });
}

function sumMovements(allMovements, { partId, warehouseId }) {
  const sumQuantities = (isIncluded) =>
    sumField(
      allMovements.filter((movement) => movement.partId === partId && isIncluded(movement)),
      'quantity',
    );
  return sumQuantities((movement) => movement.warehouseId === warehouseId && movement.kind !== 'transfer')
    .minus(sumQuantities((movement) => movement.warehouseId === warehouseId && movement.kind === 'transfer'))
    .plus(sumQuantities((movement) => movement.destinationWarehouseId === warehouseId));
}

function assertMovementsMatchSources(movements, database) {
  const sumQuantitiesOfKind = (kind) =>
    sumField(
      movements.filter((movement) => movement.kind === kind),
      'quantity',
    );
  const receivedLines = database.listRows('reception').flatMap((reception) => reception.lines);
  assertSameAmount(
    sumQuantitiesOfKind('usage').neg(),
    sumField(database.listRows('partUsage'), 'quantity'),
    'the used quantity',
  );
  assertSameAmount(sumQuantitiesOfKind('reception'), sumField(receivedLines, 'qty'), 'the received quantity');
}

/** `devices[0]` is the admin's, which holds every row but the movements. */
export async function assertTotalsAddUp(devices) {
  const [
    {
      httpClient: admin,
      client: { database: allRows },
    },
  ] = devices;
  const movements = await admin.list('stock-movements', { limit: 200 });
  const listCopies = async (entity, collection) => [
    ...(await admin.list(collection)),
    ...devices.flatMap(({ client }) => client.database.listRows(entity)),
  ];

  assertMovementsMatchSources(movements, allRows);
  for (const stock of await listCopies('stock', 'stock')) {
    assertSameAmount(stock.onHand, sumMovements(movements, stock), `onHand of stock ${stock.id}`);
  }
  for (const { id: hoursBankId, usedHours, purchasedHours } of await listCopies('hoursBank', 'hours-banks')) {
    const listCharges = (entity) => allRows.listRows(entity, { hoursBankId });
    assertSameAmount(usedHours, sumField(listCharges('laborEntry'), 'billableHours'), `usedHours of ${hoursBankId}`);
    assertSameAmount(
      purchasedHours,
      sumField(listCharges('hoursBankTopUp'), 'hours'),
      `purchasedHours of ${hoursBankId}`,
    );
  }
}
