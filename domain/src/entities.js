import { apiKey } from './apiKeys/apiKey.js';
import { article } from './articles/article.js';
import { attachment } from './attachments/attachment.js';
import { billingRecord } from './billing/billingRecord.js';
import { extraCharge } from './billing/extraCharge.js';
import { checklistTemplate } from './checklists/checklistTemplate.js';
import { workOrderTask } from './checklists/workOrderTask.js';
import { company } from './company/company.js';
import { branch } from './customers/branch.js';
import { contact } from './customers/contact.js';
import { customer } from './customers/customer.js';
import { laborRate } from './customers/laborRate.js';
import { customFieldDef } from './customFields/customFieldDef.js';
import { equipment } from './equipment/equipment.js';
import { hoursBank } from './hoursBanks/hoursBank.js';
import { hoursBankTopUp } from './hoursBanks/hoursBankTopUp.js';
import { part } from './inventory/part.js';
import { partDemand } from './inventory/partDemand.js';
import { partUsage } from './inventory/partUsage.js';
import { plannedPart } from './inventory/plannedPart.js';
import { stock } from './inventory/stock.js';
import { stockMovement } from './inventory/stockMovement.js';
import { warehouse } from './inventory/warehouse.js';
import { laborEntry } from './labor/laborEntry.js';
import { maintenanceSchedule } from './maintenance/maintenanceSchedule.js';
import { notification } from './notifications/notification.js';
import { notificationRule } from './notifications/notificationRule.js';
import { purchaseOrder } from './purchasing/purchaseOrder.js';
import { purchaseOrderLine } from './purchasing/purchaseOrderLine.js';
import { reception } from './purchasing/reception.js';
import { supplier } from './purchasing/supplier.js';
import { supplierPart } from './purchasing/supplierPart.js';
import { questionnaireResponse } from './questionnaires/questionnaireResponse.js';
import { questionnaireTemplate } from './questionnaires/questionnaireTemplate.js';
import { user } from './users/user.js';
import { visit } from './visits/visit.js';
import { note } from './workOrders/note.js';
import { workOrder } from './workOrders/workOrder.js';
import { workOrderEvent } from './workOrders/workOrderEvent.js';

export const ENTITY_DEFINITIONS = [
  company,
  user,
  apiKey,
  customFieldDef,
  notificationRule,
  notification,
  article,
  customer,
  branch,
  contact,
  laborRate,
  hoursBank,
  hoursBankTopUp,
  equipment,
  maintenanceSchedule,
  checklistTemplate,
  questionnaireTemplate,
  workOrder,
  workOrderEvent,
  laborEntry,
  note,
  visit,
  workOrderTask,
  questionnaireResponse,
  partUsage,
  plannedPart,
  extraCharge,
  attachment,
  billingRecord,
  part,
  warehouse,
  stockMovement,
  stock,
  partDemand,
  supplier,
  supplierPart,
  purchaseOrder,
  purchaseOrderLine,
  reception,
];

/** The entities whose rows sync with the work order in their `workOrderId`. */
export const WORK_ORDER_CHILD_ENTITIES = ENTITY_DEFINITIONS.filter((definition) => definition.isWorkOrderChild).map(
  (definition) => definition.name,
);

const definitionsByName = new Map(ENTITY_DEFINITIONS.map((definition) => [definition.name, definition]));

export function findEntityDefinition(entity) {
  return definitionsByName.get(entity);
}

export function getEntityDefinition(entity) {
  const definition = findEntityDefinition(entity);
  if (!definition) throw new Error(`entity ${entity} is not defined`);
  return definition;
}
