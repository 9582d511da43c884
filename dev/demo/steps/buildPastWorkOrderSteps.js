import { buildBillingRecord } from '../buildBillingRecord.js';
import { addMinutes } from '../createCalendar.js';
import { CONTACTS } from '../data/customers.js';
import { PAST_WORK, PAST_WORK_ORDERS } from '../data/pastWorkOrders.js';
import { CHECKLISTS } from '../data/settings.js';
import { buildDemoCreate, createStep } from '../demoMutations.js';
import { buildPhotoUpload, buildSignatureUpload } from '../demoUploads.js';
import {
  buildLaborStep,
  buildOpeningStep,
  buildPartUsages,
  buildStatusChange,
  buildTaskTick,
  findSite,
} from '../workOrderMutations.js';

const WORKDAYS_UNTIL_CLOSED = 3;
const WORKDAYS_UNTIL_BILLED = 5;
const FIRST_INVOICE_NUMBER = 4310;

function buildCompletionStep(key, technicianKey, completedAt, { work, signerName }) {
  const { parts = {}, callOutFee, checklist, photos = [] } = work;
  const tasks = CHECKLISTS[checklist]?.items ?? [];
  const fee = { workOrderId: key, description: 'Call-out fee', unitPrice: callOutFee };
  const mutations = [
    ...buildPartUsages(key, technicianKey, parts),
    ...(callOutFee ? [buildDemoCreate('extraCharge', key, fee)] : []),
    ...tasks.map((task, index) => buildTaskTick(key, index)),
    buildStatusChange(key, 'completed'),
  ];
  const uploads = [...photos.map((name) => buildPhotoUpload(key, name)), buildSignatureUpload(key, signerName)];
  return createStep(technicianKey, completedAt, mutations, uploads);
}

function buildWorkOrderSteps(calendar, columns, index) {
  const [workdayCount, technicianKey, equipmentId, kind, minutes, billableHours] = columns;
  const key = `past${index}`;
  const work = PAST_WORK[kind];
  const { customerId, contactId } = findSite(calendar, { equipmentId });
  const getInstantAfter = (count, time) => calendar.getInstant(calendar.getWorkdayOffset(workdayCount - count), time);
  const startedAt = getInstantAfter(0, '08:30');

  const steps = [
    buildOpeningStep(calendar, key, {
      type: work.type,
      priority: work.priority,
      description: work.description,
      checklist: work.checklist,
      equipmentId,
      createdAt: getInstantAfter(-1, '14:20'),
      dueDate: calendar.getDate(calendar.getWorkdayOffset(workdayCount)),
      visits: [[technicianKey, startedAt, Math.ceil(minutes / 30) * 30]],
    }),
    buildLaborStep(key, technicianKey, { startedAt, minutes, billableHours, description: work.workPerformed }),
    buildCompletionStep(key, technicianKey, addMinutes(startedAt, minutes + 5), {
      work,
      signerName: CONTACTS[contactId].name,
    }),
  ];
  if (workdayCount > WORKDAYS_UNTIL_CLOSED) {
    steps.push(createStep('ines', getInstantAfter(WORKDAYS_UNTIL_CLOSED, '16:00'), [buildStatusChange(key, 'closed')]));
  }
  if (workdayCount > WORKDAYS_UNTIL_BILLED) {
    const invoiceReference = `INV-${FIRST_INVOICE_NUMBER + index}`;
    const record = buildBillingRecord(calendar, key, { customerId, work, billableHours, invoiceReference });
    steps.push(createStep('ines', getInstantAfter(WORKDAYS_UNTIL_BILLED, '11:00'), [record]));
  }
  return steps;
}

function buildCancelledSteps(calendar) {
  return [
    buildOpeningStep(calendar, 'cancelled', {
      createdAt: calendar.getInstant(-9, '08:10'),
      equipmentId: 'pastryCase',
      description: 'Pastry case has no power',
    }),
    createStep('ruth', calendar.getInstant(-9, '08:45'), [
      buildStatusChange('cancelled', 'cancelled', 'The customer found it unplugged'),
    ]),
  ];
}

/** The finished work orders, with the keys `past0`, `past1` and so on, and one cancelled work order. */
export function buildPastWorkOrderSteps(calendar) {
  return [
    ...PAST_WORK_ORDERS.flatMap((columns, index) => buildWorkOrderSteps(calendar, columns, index)),
    ...buildCancelledSteps(calendar),
  ];
}
