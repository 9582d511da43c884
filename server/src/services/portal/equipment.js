import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { listRows } from '../rows/readRows.js';
import { withRowReader } from '../rows/withRowReader.js';

async function readSummaries(reader, equipmentRows) {
  const listIds = (field) => equipmentRows.map((equipment) => equipment[field]);
  const customers = await reader.getRowsById('customer', listIds('customerId'));
  const branches = await reader.getRowsById('branch', listIds('branchId'));
  return equipmentRows.map((equipment) => ({
    equipment,
    customer: customers.get(equipment.customerId),
    branch: branches.get(equipment.branchId),
  }));
}

/** Returns `{ items, nextCursor }` of unarchived equipment. Each item is `{ equipment, customer, branch }`. */
export async function listEquipmentSummaries(context, actor, query) {
  const page = await listRows(context, actor, 'equipment', { ...query, archivedAt: '' });
  return { ...page, items: await withRowReader(context, actor, (reader) => readSummaries(reader, page.items)) };
}

export function getEquipmentDetail(context, actor, equipmentId) {
  return withRowReader(context, actor, async (reader) => {
    const equipment = await reader.getRow('equipment', equipmentId);
    const [summary] = await readSummaries(reader, [equipment]);
    const attachments = await reader.listRows('attachment', 'ownerId', [equipment.id]);
    return { ...summary, attachments: attachments.sort(compareByCreation) };
  });
}

/** Returns the `{ branches, equipment }` that a portal user can name in a request, in alphabetical order. */
export function listRequestOptions(context, actor) {
  return withRowReader(context, actor, async (reader) => {
    async function listOptions(entity, getTitle) {
      const rows = await reader.listRows(entity, 'customerId', [actor.customerId]);
      return rows
        .filter((row) => !row.archivedAt)
        .sort((first, second) => getTitle(first).localeCompare(getTitle(second)));
    }

    return {
      branches: await listOptions('branch', (branch) => branch.name),
      equipment: await listOptions('equipment', getEquipmentTitle),
    };
  });
}
