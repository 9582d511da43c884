import { addNotification, getLocale, getWorkOrderTarget } from './addNotification.js';
import { summarizeWorkOrder } from './describeRows.js';
import { prefetchReferences } from './prefetchReferences.js';
import { canReadWorkOrder, listActiveUsers } from './recipients.js';

/** Returns `[{ kind, visit, previousVisit }]`. A visit given to another technician is a removal and a booking. */
function listVisitEvents({ row, previousRow }) {
  if (row?.technicianId !== previousRow?.technicianId) {
    const events = [
      { kind: 'visit_removed', visit: previousRow },
      { kind: 'visit_booked', visit: row },
    ];
    return events.filter(({ visit }) => visit);
  }
  const isMoved = row.startsAt !== previousRow.startsAt || row.endsAt !== previousRow.endsAt;
  return isMoved ? [{ kind: 'visit_moved', visit: row, previousVisit: previousRow }] : [];
}

async function notifyTechnician(transaction, technician, { kind, visit, previousVisit }) {
  const { t, formatTimeRange } = await getLocale(transaction, technician);
  const formatVisitTime = ({ startsAt, endsAt }) => formatTimeRange(startsAt, endsAt);
  const workOrder = await transaction.unitOfWork.getRow('workOrder', visit.workOrderId);
  // A subcontractor who was unassigned learns only which visit is gone.
  const isReadable = canReadWorkOrder(technician, workOrder);
  const lines = [
    formatVisitTime(visit),
    previousVisit && t('visit_moved.previousTime', { time: formatVisitTime(previousVisit) }),
    isReadable && (await summarizeWorkOrder(transaction, workOrder)),
  ];

  addNotification(transaction, technician, {
    kind,
    title: t(`${kind}.title`, { number: workOrder.number }),
    body: lines.filter(Boolean).join('\n'),
    target: isReadable ? getWorkOrderTarget(workOrder) : null,
  });
}

/** Tells technicians when someone else books, moves or removes a visit of theirs. */
export async function notifyVisitChanges(transaction, changes) {
  const events = changes
    .filter(({ entity }) => entity === 'visit')
    .flatMap(listVisitEvents)
    .filter(({ visit }) => visit.technicianId !== transaction.actor.id);
  if (events.length === 0) return;

  const visits = events.map(({ visit }) => visit);
  await prefetchReferences(transaction, visits, 'user', 'technicianId');
  await prefetchReferences(transaction, await prefetchReferences(transaction, visits, 'workOrder'), 'customer');
  for (const event of events) {
    const [technician] = await listActiveUsers(transaction, [event.visit.technicianId]);
    if (technician) await notifyTechnician(transaction, technician, event);
  }
}
