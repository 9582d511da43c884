import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { joinTexts } from '../../i18n/joinTexts.js';

const MAX_EXCERPT_LENGTH = 200;

/** Cuts between code points, because PostgreSQL refuses half of a surrogate pair. */
export function truncateText(text) {
  const codePoints = [...text];
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${codePoints.slice(0, MAX_EXCERPT_LENGTH).join('')}…` : text;
}

/** Returns the text by which users know `row`, or undefined for an entity without one. */
export function getRowName(entity, row) {
  if (entity === 'equipment') return getEquipmentTitle(row);
  return row.number ?? row.name ?? row.title ?? row.label ?? row.partName ?? row.fileName;
}

/** Returns text such as `WO-00012`, `Task “Check seals” on WO-00012` or `Customer “Harbor Market”`. */
export function describeRow({ t }, { entity, row, workOrder }) {
  if (entity === 'workOrder') return row.number;
  const entityLabel = t(`terms:entity.${entity}`);
  const name = getRowName(entity, row);
  const description = name ? t('namedRow', { entity: entityLabel, name }) : entityLabel;
  return workOrder ? t('workOrderChild', { child: description, number: workOrder.number }) : description;
}

/** Returns the customer and the title of `workOrder` on one line. */
export async function summarizeWorkOrder({ unitOfWork }, workOrder) {
  const customer = await unitOfWork.getRow('customer', workOrder.customerId);
  return joinTexts(customer?.name, truncateText(getWorkOrderTitle(workOrder)));
}
