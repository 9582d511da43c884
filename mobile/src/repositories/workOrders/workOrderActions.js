import { isEmployee, isOffice } from '@wrenchbook/domain/users/roles.js';
import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { ACTIVE_STATUSES, isOpen, isReadOnly } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { isToday } from 'date-fns/isToday';

/** Returns the names of the actions to offer `user` on `workOrder`, in the order of the menu. */
export function listAvailableActions(user, workOrder) {
  const { role } = user;
  const { status } = workOrder;
  if (isReadOnly(workOrder)) return role === 'admin' ? ['reopen'] : [];
  if (!canWorkOn(user, workOrder)) return isOpen(workOrder) && role === 'technician' ? ['join'] : [];

  const availability = {
    edit: isEmployee(role),
    assign: isOffice(role),
    startTimer: isOpen(workOrder),
    sign: status !== 'new',
    complete: isOpen(workOrder),
    hold: ACTIVE_STATUSES.includes(status),
    resume: status === 'on_hold',
    sendBack: status === 'completed' && isEmployee(role),
    close: status === 'completed' && role === 'admin',
    cancel: isOpen(workOrder) && isEmployee(role),
  };
  return Object.keys(availability).filter((name) => availability[name]);
}

function getUsualNextAction(user, workOrder, ownEntries) {
  const { status, type, assigneeIds } = workOrder;
  if (status === 'new') return 'assign';
  if (status === 'on_hold') return 'resume';
  if (status === 'completed') return 'close';
  if (status === 'assigned') return type === 'information' ? 'complete' : 'startTimer';
  // An assignee who returns to a work order on another day starts the timer again.
  const hasWorkedToday = ownEntries.some((entry) => !entry.endedAt || isToday(entry.endedAt));
  return assigneeIds.includes(user.id) && !hasWorkedToday ? 'startTimer' : 'complete';
}

/** Returns the name of the primary action, or undefined. `ownEntries` is the user's labor on `workOrder`. */
export function selectNextAction(user, workOrder, ownEntries) {
  const availableNames = listAvailableActions(user, workOrder);
  return ['join', getUsualNextAction(user, workOrder, ownEntries)].find((name) => availableNames.includes(name));
}
