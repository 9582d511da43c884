import assert from 'node:assert/strict';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';

const TEXT_FIELDS = ['body', 'description'];

/** A retry has a new id, and keeps the rest of the envelope. */
function isSameEdit(first, second) {
  const getKey = ({ rowId, action, occurredAt, baseFields }) => JSON.stringify([rowId, action, occurredAt, baseFields]);
  return first.rowId === second.rowId && getKey(first) === getKey(second);
}

async function listAppliedMutations(server, { httpClient, sentMutations }) {
  const { rows } = await server.context.pool.query(
    'SELECT id FROM mutation_results WHERE company_id = $1 AND id = ANY($2) AND error IS NULL',
    [httpClient.user.companyId, [...sentMutations.keys()]],
  );
  return rows.map(({ id }) => sentMutations.get(id));
}

function listLaterEdits({ confirmedMutations }, mutation) {
  return confirmedMutations
    .slice(confirmedMutations.indexOf(mutation) + 1)
    .filter(({ rowId }) => rowId === mutation.rowId);
}

function isSuperseded(device, mutation) {
  const laterEdits = listLaterEdits(device, mutation);
  const isChangedAgain = (field) => laterEdits.some((later) => later.action === 'delete' || field in later.fields);
  const fields = Object.keys(mutation.fields).filter((field) => field !== 'statusReason');
  return mutation.action === 'update' && fields.every(isChangedAgain);
}

function getSaveOutcome(device, appliedMutations, mutation) {
  const countMatchingMutations = (mutations) => mutations.filter((other) => isSameEdit(other, mutation)).length;
  const appliedCount = countMatchingMutations(appliedMutations);
  const listedCount = countMatchingMutations(
    device.client.store.getState().rejectedMutations.map((entry) => entry.mutation),
  );
  const message = `${device.name}: applied ${appliedCount} and listed ${listedCount} times: ${JSON.stringify(mutation)}`;

  assert.ok(appliedCount + listedCount <= 1, message);
  if (appliedCount === 1) return appliedMutations.some(({ id }) => id === mutation.id) ? 'applied' : 'applied on retry';
  if (listedCount === 1) return 'rejected';
  if (countMatchingMutations(device.discardedMutations) > 0) return 'discarded';
  assert.ok(isSuperseded(device, mutation), message);
  return 'superseded';
}

/** An applied create has its row, and an older text of the device never wins over a newer one that was applied. */
function assertEffectsKept({ devices }, device, appliedEdits) {
  const allRows = devices[0].client.database;
  const allEdits = devices.flatMap((other) => other.confirmedMutations);

  for (const mutation of appliedEdits.filter(({ entity }) => getEntityDefinition(entity).isSynced)) {
    const { entity, rowId, fields } = mutation;
    const row = allRows.getRow(entity, rowId);
    assert.ok(
      row || allEdits.some((edit) => edit.action === 'delete' && edit.rowId === rowId),
      `${entity} ${rowId} is missing`,
    );

    const laterEdits = listLaterEdits(device, mutation).filter((later) => appliedEdits.includes(later));
    for (const field of TEXT_FIELDS.filter((name) => fields[name] && laterEdits.some((later) => later.fields[name]))) {
      assert.notEqual(row?.[field], fields[field], `${entity} ${rowId} has an outdated ${field}`);
    }
  }
}

/**
 * Every confirmed mutation is applied once, or rejected and listed, unless its user discarded it or changed all of its
 * fields again. Returns the outcome of each.
 */
export async function assertSavesKept(simulation, device) {
  const appliedMutations = await listAppliedMutations(simulation.server, device);
  const outcomes = device.confirmedMutations.map((mutation) => getSaveOutcome(device, appliedMutations, mutation));
  assertEffectsKept(
    simulation,
    device,
    device.confirmedMutations.filter((_, index) => outcomes[index].startsWith('applied')),
  );
  return outcomes.map((outcome) => `mutation ${outcome}`);
}
