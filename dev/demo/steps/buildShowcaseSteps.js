import { addMinutes } from '../createCalendar.js';
import { buildDemoCreate, buildDemoUpdate, createStep } from '../demoMutations.js';
import { buildManualUpload, buildPhotoUpload } from '../demoUploads.js';
import { getDemoId } from '../getDemoId.js';
import {
  buildLaborStep,
  buildOpeningStep,
  buildPartUsages,
  buildPlannedParts,
  buildTaskTick,
} from '../workOrderMutations.js';

const KEY = 'showcase';
const TIMER_MINUTES = 42;

/** Today's visit begins on the hour in which the running timer started, whenever the demo is loaded. */
export function getShowcaseVisit({ getInstant, getMinutesAgo }) {
  const timerStart = getMinutesAgo(TIMER_MINUTES);
  const startHour = timerStart < getInstant(0, '00:00') ? 0 : new Date(timerStart).getHours();
  const startsAt = getInstant(0, `${startHour}:00`);
  return { startsAt, endsAt: addMinutes(startsAt, 120) };
}

function buildChild(entity, childKey, fields) {
  return buildDemoCreate(entity, `${KEY}:${childKey}`, { workOrderId: KEY, ...fields });
}

function buildYesterdaySteps(calendar) {
  const { getDate, getInstant } = calendar;
  return [
    buildOpeningStep(calendar, KEY, {
      createdAt: getInstant(-1, '12:48'),
      equipmentId: 'walkInCooler',
      priority: 'high',
      description: 'Walk-in cooler not holding temp\nReads 48°F since last night. Use the rear door.',
      dueDate: getDate(0),
      assigneeIds: ['priya'],
      partsBillingType: 'warranty',
      customFields: { access: 'Roof ladder', after_hours: false },
      checklist: 'coolerRepair',
    }),
    buildLaborStep(KEY, 'priya', {
      startedAt: getInstant(-1, '13:00'),
      minutes: 45,
      description: 'Checked settings by phone',
    }),
    createStep('ines', getInstant(-1, '13:55'), [
      buildDemoUpdate('workOrder', KEY, { assigneeIds: ['marco'] }),
      buildChild('note', 'access', { body: 'Rear door code is 4411. Ask for Dana at the service desk.' }),
    ]),
    buildLaborStep(KEY, 'marco', {
      startedAt: getInstant(-1, '15:10'),
      minutes: 96,
      billableHours: 1.75,
      description: 'Found a failed fan motor',
    }),
    createStep('marco', getInstant(-1, '16:50'), [
      ...buildPartUsages(KEY, 'marco', { filterDrier: 1, refrigerant: 1.5 }),
      ...buildPlannedParts(KEY, { fanMotor: 1 }),
      buildChild('questionnaireResponse', 'readings', {
        templateId: 'readings',
        answers: { arrival: 48, product_moved: true, condition: 'Fair' },
      }),
      buildChild('note', 'diagnosis', {
        body: 'One of the two evaporator fans has failed. I will be back with a new motor.',
        isCustomerVisible: true,
      }),
    ]),
    createStep('dana', getInstant(-1, '17:25'), [
      buildChild('note', 'reply', { body: 'Thanks, Marco. We moved the dairy to the produce cooler for now.' }),
    ]),
  ];
}

function buildFileSteps({ getInstant }) {
  const manual = buildManualUpload('work_order', getDemoId('workOrder', KEY));
  return [
    createStep('ines', getInstant(-1, '13:58'), [], [manual]),
    createStep('marco', getInstant(-1, '15:14'), [], [buildPhotoUpload(KEY, 'controller')]),
    createStep('marco', getInstant(-1, '15:26'), [], [buildPhotoUpload(KEY, 'evaporator')]),
    createStep('marco', getInstant(-1, '16:05'), [], [buildPhotoUpload(KEY, 'gauges')]),
  ];
}

/** The work order that shows every tab in use, with Marco's timer running. */
export function buildShowcaseSteps(calendar) {
  const { getMinutesAgo } = calendar;
  return [
    ...buildYesterdaySteps(calendar),
    ...buildFileSteps(calendar),
    createStep('ines', getMinutesAgo(119), [
      buildChild('visit', 'today', { technicianId: 'marco', ...getShowcaseVisit(calendar) }),
    ]),
    createStep('marco', getMinutesAgo(TIMER_MINUTES), [buildChild('laborEntry', 'timer', {})]),
    createStep('marco', getMinutesAgo(40), [buildTaskTick(KEY, 0)]),
    createStep('marco', getMinutesAgo(23), [buildTaskTick(KEY, 1)]),
  ];
}
