import { buildSignUpMutations } from '../src/company/buildSignUpMutations.js';
import { applyMutation } from '../src/mutations/applyMutation.js';
import { assignNumbers } from '../src/mutations/assignNumbers.js';
import { buildCreate, buildDelete, buildUpdate } from '../src/mutations/buildMutations.js';
import { checkReferences } from '../src/mutations/checkReferences.js';
import { createUnitOfWork } from '../src/mutations/createUnitOfWork.js';
import { validateMutation } from '../src/mutations/validateMutation.js';
import { createId } from '../src/values/ids.js';

/** The server's clock in every domain test. */
export const NOW = '2027-01-11T20:00:00.000Z';

const EMPTY_SOURCE = { getRow: async () => null, listRows: async () => [] };

/** Returns the instant of `time` (HH:MM, UTC) on the day of `NOW`. */
export function toInstant(time) {
  return `2027-01-11T${time}:00.000Z`;
}

/** Writes as `actor` through the steps that the server runs. Reads return stored rows, whatever the role. */
function createClient(unitOfWork, actor) {
  const getRow = (entity, id) => unitOfWork.changes.getRow(entity, id) ?? null;

  async function apply(input) {
    const mutation = { ...validateMutation(input), assignedFields: input.assignedFields };
    await checkReferences(unitOfWork, mutation);
    const { conflict } = await applyMutation(unitOfWork, mutation, { actor, now: NOW });
    await assignNumbers(unitOfWork, actor.companyId);
    return { row: getRow(mutation.entity, mutation.rowId), conflict };
  }

  /** `options` is `{ occurredAt, assignedFields }`. */
  const applyForRow = async (mutation, options) => (await apply({ ...mutation, ...options })).row;
  const create = (entity, fields, options) => applyForRow(buildCreate(entity, fields), options);

  return {
    id: actor.id,
    companyId: actor.companyId,
    apply,
    create,
    update: (entity, id, values, options) => applyForRow(buildUpdate(entity, getRow(entity, id), values), options),
    delete: (entity, id, options) => applyForRow(buildDelete(entity, id), options),
    getRow,
    listRows: (entity, filter = {}) => unitOfWork.changes.overlayRows(entity, filter, []),

    async addUser(role, fields = {}) {
      const user = await create('user', { name: 'Marco Ortiz', email: `${createId()}@example.com`, role, ...fields });
      return createClient(unitOfWork, user);
    },
  };
}

/** Creates an empty company in memory and returns the client of its admin. */
export async function createTestCompany(fields = {}) {
  const unitOfWork = createUnitOfWork(EMPTY_SOURCE);
  const context = { actor: { id: createId(), companyId: createId(), role: 'admin' }, now: NOW };
  const input = { companyName: 'Northside Refrigeration', name: 'Ines Park', email: 'ines@example.com', ...fields };
  for (const mutation of buildSignUpMutations(input, context)) await applyMutation(unitOfWork, mutation, context);
  return createClient(unitOfWork, context.actor);
}
