import { ARTICLES } from '../data/articles.js';
import { BRANCHES, buildHoursBanks, CONTACTS, CUSTOMERS, LABOR_RATES } from '../data/customers.js';
import { buildEquipment, buildSchedules } from '../data/equipment.js';
import { PARTS, SUPPLIERS } from '../data/parts.js';
import { CHECKLISTS, CUSTOM_FIELDS, NOTIFICATION_RULES, QUESTIONNAIRES } from '../data/settings.js';
import { COMPANY, USERS, WAREHOUSES } from '../data/team.js';
import { buildDemoCreate, buildDemoCreates, createStep } from '../demoMutations.js';
import { buildManualUpload } from '../demoUploads.js';
import { getDemoId } from '../getDemoId.js';

export const SETUP_DAY_OFFSET = -150;

/** The company continues the numbering of its earlier paperwork. */
const FIRST_NUMBERS = { nextWoNumber: 1002, nextPoNumber: 216 };

function buildCatalog() {
  return Object.entries(PARTS).flatMap(([key, [sku, name, unit, cost, price, minQty, supplierId, supplierSku]]) => [
    buildDemoCreate('part', key, { sku, name, unit, cost, price, minQty, preferredSupplierId: supplierId }),
    buildDemoCreate('supplierPart', key, { partId: key, supplierId, supplierSku }),
  ]);
}

export function buildSetupSteps(calendar) {
  const { getInstant, timeZone } = calendar;
  const setupAt = getInstant(SETUP_DAY_OFFSET, '09:00');

  return [
    createStep('ines', setupAt, [
      { ...buildDemoCreate('company', 'northside', { ...COMPANY, timeZone }), assignedFields: FIRST_NUMBERS },
      ...buildDemoCreates('customFieldDef', CUSTOM_FIELDS),
      ...buildDemoCreates('warehouse', WAREHOUSES),
      ...buildDemoCreates('customer', CUSTOMERS),
      ...buildDemoCreates('user', USERS).map((create) => ({ ...create, assignedFields: { firstSignedInAt: setupAt } })),
      ...buildDemoCreates('branch', BRANCHES),
      ...buildDemoCreates('contact', CONTACTS),
      ...buildDemoCreates('laborRate', LABOR_RATES),
      ...buildDemoCreates('hoursBank', buildHoursBanks(calendar)),
      ...buildDemoCreates('equipment', buildEquipment(calendar)),
      ...buildDemoCreates('checklistTemplate', CHECKLISTS),
      ...buildDemoCreates('questionnaireTemplate', QUESTIONNAIRES),
      ...buildDemoCreates('supplier', SUPPLIERS),
      ...buildCatalog(),
    ]),
    createStep('ruth', getInstant(-60, '15:00'), buildDemoCreates('article', ARTICLES), [
      buildManualUpload('article', getDemoId('article', 'errorCodes')),
      buildManualUpload('equipment', getDemoId('equipment', 'walkInCooler')),
    ]),
    createStep('ines', getInstant(-21, '11:00'), [
      buildDemoCreate('hoursBankTopUp', 'harbor', { hoursBankId: 'harbor', hours: 10 }),
    ]),
    // These come late, so that the past months cause neither a backlog of due dates nor hundreds of mails.
    createStep('ines', getInstant(-1, '12:30'), [
      ...buildDemoCreates('maintenanceSchedule', buildSchedules(calendar)),
      ...buildDemoCreates('notificationRule', NOTIFICATION_RULES),
    ]),
  ];
}
