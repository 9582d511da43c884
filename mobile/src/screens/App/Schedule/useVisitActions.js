import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { clipInterval } from '@wrenchbook/domain/visits/availability.js';
import { VisitSheet } from '#components/organisms/visits/VisitSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { canChangeVisit } from '#repositories/schedule/schedule.js';
import { buildInterval, DEFAULT_VISIT_MINUTES } from '#repositories/schedule/scheduleTimes.js';

/** What the schedule's rows do when pressed. `openWorkOrder` receives an id. */
export function useVisitActions(date, openWorkOrder) {
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const showSheet = (props) => showOverlay(VisitSheet, { date, onOpenWorkOrder: openWorkOrder, ...props });
  const canChange = (visit) => canChangeVisit(user, visit, visit.workOrder);
  const changeVisit = ({ workOrder, hasOverlap, ...visit }) => showSheet({ visit });

  /** The office plans visits; field staff work on them. */
  function openVisit(visit) {
    if (isOffice(user.role) && canChange(visit)) changeVisit(visit);
    else openWorkOrder(visit.workOrderId);
  }

  function bookInterval(technician, freeInterval) {
    const times = clipInterval(buildInterval(freeInterval.startsAt, DEFAULT_VISIT_MINUTES), freeInterval);
    showSheet({ initialValues: { technicianId: technician.id, ...times } });
  }

  return {
    canBook: canWrite(user.role, 'visit', 'create'),
    hasChangeButton: (visit) => !isOffice(user.role) && canChange(visit),
    openVisit,
    changeVisit,
    bookInterval,
    bookVisit: (workOrderId) => showSheet({ initialValues: { workOrderId } }),
  };
}
