import { buildOpenWorkOrders } from '../data/openWorkOrders.js';
import { buildDemoUpdate, createStep } from '../demoMutations.js';
import { buildLaborStep, buildOpeningStep, buildStatusChange } from '../workOrderMutations.js';
import { getShowcaseVisit } from './buildShowcaseSteps.js';

function buildWorkOrderSteps(calendar, key, { work, holdReason, ...workOrder }) {
  const openingStep = buildOpeningStep(calendar, key, workOrder);
  if (!work) return [openingStep];

  const [technicianKey, startedAt] = workOrder.visits[0];
  const laborStep = buildLaborStep(key, technicianKey, { startedAt, ...work });
  if (holdReason) laborStep.mutations.push(buildStatusChange(key, 'on_hold', holdReason));
  return [openingStep, laborStep];
}

export function buildOpenWorkOrderSteps(calendar) {
  const { getDate, getInstant, getMinutesAgo } = calendar;
  // Marco's rooftop visit is at 13:00: today if the showcase visit ends by then, otherwise tomorrow.
  const rooftopDayOffset = getShowcaseVisit(calendar).endsAt <= getInstant(0, '13:00') ? 0 : 1;
  const workOrders = Object.entries(buildOpenWorkOrders(calendar, rooftopDayOffset));

  return [
    ...workOrders.flatMap(([key, workOrder]) => buildWorkOrderSteps(calendar, key, workOrder)),
    createStep('ruth', getMinutesAgo(50), [
      buildDemoUpdate('workOrder', 'loadingBayHeat', { dueDate: getDate(0), contactId: 'victor' }),
    ]),
  ];
}
