import { isAssignable, isOffice } from '@wrenchbook/domain/users/roles.js';
import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { listOverlappingVisits } from '@wrenchbook/domain/visits/availability.js';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useNow, useToday } from '#hooks/useNow.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useVisits } from '#hooks/workOrders/useSchedule.js';
import { buildUnassignment, listOpenVisits, suggestVisitTimes } from '#repositories/schedule/schedule.js';
import { buildInterval, DEFAULT_VISIT_MINUTES } from '#repositories/schedule/scheduleTimes.js';

const FIELD_NAMES = ['workOrderId', 'technicianId', 'startsAt', 'endsAt'];

/**
 * The form of `VisitSheet`. A new visit follows its technician's first free time of the day, until the user or
 * `initialValues` choose a time.
 */
export function useVisitForm({ visit, date, initialValues = {}, onSaved }) {
  const { database } = useSession().syncClient;
  const user = useCurrentUser();
  const today = useToday();
  const [suggestionDate, setSuggestionDate] = useState(date ?? today);
  const schedule = { visits: useVisits(), date: suggestionDate, now: useNow() };
  const [isStartChosen, setIsStartChosen] = useState(Boolean(visit ?? initialValues.startsAt));

  function getDefaultTechnicianId(workOrderId) {
    if (!isOffice(user.role)) return user.id;
    const workerIds = database
      .listRows('user')
      .filter(isAssignable)
      .map(({ id }) => id);
    if (workerIds.length === 1) return workerIds[0];
    return database.getRow('workOrder', workOrderId)?.assigneeIds.find((id) => workerIds.includes(id)) ?? null;
  }

  function getStartValues() {
    if (visit) return { shouldUnassign: database.getRow('workOrder', visit.workOrderId).status === 'assigned' };
    const technicianId = getDefaultTechnicianId(initialValues.workOrderId);
    return { technicianId, ...suggestVisitTimes(technicianId, DEFAULT_VISIT_MINUTES, schedule), ...initialValues };
  }

  /** True when giving the visit to `technicianId` leaves its previous technician with no visit on the work order. */
  function canUnassign({ technicianId }) {
    if (!visit || technicianId === visit.technicianId) return false;
    return database
      .listRows('visit', { workOrderId: visit.workOrderId })
      .every((other) => other.id === visit.id || other.technicianId !== visit.technicianId);
  }

  function extendSave(mutation, values) {
    const workOrder = database.getRow('workOrder', values.workOrderId);
    if (!workOrder || !values.shouldUnassign || !canUnassign(values)) return [mutation];
    return [mutation, buildUnassignment(workOrder, visit.technicianId, values.technicianId)];
  }

  const [startValues] = useState(getStartValues);
  const form = useEntityForm({
    entity: 'visit',
    row: visit,
    fieldNames: FIELD_NAMES,
    initialValues: startValues,
    getRequiredFields: () => ['technicianId'],
    extendSave,
    onSaved,
  });
  const { values } = form;
  const durationMinutes = differenceInMinutes(values.endsAt, values.startsAt);
  const validDurationMinutes = durationMinutes > 0 ? durationMinutes : DEFAULT_VISIT_MINUTES;

  function setTechnician(technicianId, otherValues) {
    const times = isStartChosen ? {} : suggestVisitTimes(technicianId, validDurationMinutes, schedule);
    form.setValues({ technicianId, ...times, ...otherValues });
  }

  function setTimes(times) {
    setIsStartChosen(true);
    form.setValues(times);
  }

  function setStart(startsAt) {
    const startDate = toCalendarDate(new Date(startsAt));
    if (isStartChosen || startDate === suggestionDate) {
      setTimes(buildInterval(startsAt, validDurationMinutes));
    } else {
      setSuggestionDate(startDate);
      form.setValues(suggestVisitTimes(values.technicianId, validDurationMinutes, { ...schedule, date: startDate }));
    }
  }

  function setDuration(minutes) {
    form.setValues(
      isStartChosen
        ? buildInterval(values.startsAt, minutes)
        : suggestVisitTimes(values.technicianId, minutes, schedule),
    );
  }

  return {
    ...form,
    durationMinutes,
    canUnassign: canUnassign(values),
    overlappingVisits: listOverlappingVisits(
      { ...values, id: form.rowId },
      listOpenVisits(schedule.visits, values.technicianId),
    ),
    setWorkOrder: (workOrderId) =>
      setTechnician(values.technicianId ?? getDefaultTechnicianId(workOrderId), { workOrderId }),
    setTechnician,
    setStart,
    setEnd: (endsAt) => setTimes({ endsAt }),
    setDuration,
  };
}
