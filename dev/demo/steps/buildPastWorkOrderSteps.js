import { addMinutes } from '../createCalendar.js';
import { PAST_WORK, PAST_WORK_ORDERS } from '../data/pastWorkOrders.js';
import { CHECKLISTS } from '../data/settings.js';
import { buildDemoCreate, createStep } from '../demoMutations.js';
import {
  buildLaborStep,
  buildOpeningStep,
  buildPartUsages,
  buildStatusChange,
  buildTaskTick,
} from '../workOrderMutations.js';

const WORKDAYS_UNTIL_CLOSED = 3;

function buildWorkOrderSteps(calendar, key, [workdayCount, technicianKey, equipmentId, kind, minutes, billableHours]) {
  const { workPerformed, parts = {}, callOutFee, ...fields } = PAST_WORK[kind];
  const getWorkdayInstant = (count, time) => calendar.getInstant(calendar.getWorkdayOffset(count), time);
  const startedAt = getWorkdayInstant(workdayCount, '08:30');
  const tasks = CHECKLISTS[fields.checklist]?.items ?? [];
  const fee = { workOrderId: key, description: 'Call-out fee', unitPrice: callOutFee };

  const steps = [
    buildOpeningStep(calendar, key, {
      ...fields,
      equipmentId,
      createdAt: getWorkdayInstant(workdayCount + 1, '14:20'),
      dueDate: calendar.getDate(calendar.getWorkdayOffset(workdayCount)),
      visits: [[technicianKey, startedAt, Math.ceil(minutes / 30) * 30]],
    }),
    buildLaborStep(key, technicianKey, { startedAt, minutes, billableHours, description: workPerformed }),
    createStep(technicianKey, addMinutes(startedAt, minutes + 5), [
      ...buildPartUsages(key, technicianKey, parts),
      ...(callOutFee ? [buildDemoCreate('extraCharge', key, fee)] : []),
      ...tasks.map((task, index) => buildTaskTick(key, index)),
      buildStatusChange(key, 'completed'),
    ]),
  ];
  if (workdayCount <= WORKDAYS_UNTIL_CLOSED) return steps;
  const closedAt = getWorkdayInstant(workdayCount - WORKDAYS_UNTIL_CLOSED, '16:00');
  return [...steps, createStep('ines', closedAt, [buildStatusChange(key, 'closed')])];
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
    ...PAST_WORK_ORDERS.flatMap((columns, index) => buildWorkOrderSteps(calendar, `past${index}`, columns)),
    ...buildCancelledSteps(calendar),
  ];
}
