import { calculateWorkedHours } from '@wrenchbook/domain/labor/laborHours.js';
import { isAssignable, isOffice } from '@wrenchbook/domain/users/roles.js';
import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { DateTimeField } from '../../molecules/fields/DateTimeField.jsx';
import { DecimalField } from '../../molecules/fields/DecimalField.jsx';
import { RecordField } from '../../molecules/fields/RecordField.jsx';
import { TextField } from '../../molecules/fields/TextField.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useDeleteAction } from '../useDeleteAction.js';

const FIELD_NAMES = ['workOrderId', 'technicianId', 'startedAt', 'endedAt', 'billableHours', 'description', 'rate'];

/** Suggests that a running timer ended after an hour, or now if it has run for less. */
function suggestEnd({ startedAt }) {
  const endedAt = clamp(new Date(), { start: startedAt, end: addHours(startedAt, 1) }).toISOString();
  return { endedAt, billableHours: calculateWorkedHours(startedAt, endedAt) };
}

function getInitialValues({ mode, entry, workOrderId }, user) {
  if (mode === 'forgotten') return suggestEnd(entry);
  if (mode !== 'new') return {};
  const endTime = startOfMinute(new Date());
  const times = { startedAt: addHours(endTime, -1).toISOString(), endedAt: endTime.toISOString() };
  return { workOrderId, technicianId: user.id, billableHours: '1.00', ...times };
}

function findWorkedHours({ startedAt, endedAt }) {
  return endedAt >= startedAt ? calculateWorkedHours(startedAt, endedAt) : null;
}

/** New times carry the form's billable hours even when those are unchanged, or the rules would recalculate them. */
function includeBillableHours(mutation, { billableHours }) {
  const { fields } = mutation;
  return [fields.startedAt || fields.endedAt ? { ...mutation, fields: { ...fields, billableHours } } : mutation];
}

/**
 * Edits a labor entry, and closes with its id once it is saved. `mode` is new (time added by hand), edit,
 * stopped (the timer has just stopped) or forgotten (the timer still runs and needs its real end).
 */
export function LaborEntrySheet({ mode, entry, workOrderId, onClose }) {
  const { t } = useTranslation('labor');
  const { formatHours, formatDayTime, formatDayTimeRange } = useFormatters();
  const user = useCurrentUser();
  const deleteAction = useDeleteAction('laborEntry', entry, { title: t('deleteTitle') }, onClose);
  const form = useEntityForm({
    entity: 'laborEntry',
    row: entry,
    fieldNames: FIELD_NAMES,
    initialValues: getInitialValues({ mode, entry, workOrderId }, user),
    extendSave: includeBillableHours,
    onSaved: onClose,
  });
  const workedHours = findWorkedHours(form.values);

  /** Billable hours follow the times until the user sets them to something else. */
  function handleTimeChange(times) {
    const isFollowing = workedHours === null || Number(form.values.billableHours) === Number(workedHours);
    form.setValues(isFollowing ? { ...times, billableHours: findWorkedHours({ ...form.values, ...times }) } : times);
  }

  const messages = {
    stopped: () => formatDayTimeRange(entry.startedAt, entry.endedAt),
    forgotten: () => t('forgottenMessage', { start: formatDayTime(entry.startedAt) }),
  };

  return (
    <FormSheet
      form={form}
      title={t(`sheetTitle.${mode}`)}
      message={messages[mode]?.()}
      secondaryAction={(mode === 'edit' || mode === 'forgotten') && deleteAction}
      onClose={onClose}
    >
      {mode === 'new' && isOffice(user.role) && (
        <RecordField entity="user" isSelectable={isAssignable} isClearable={false} {...form.getField('technicianId')} />
      )}
      {(mode === 'new' || mode === 'edit') && (
        <DateTimeField {...form.getField('startedAt')} onChange={(startedAt) => handleTimeChange({ startedAt })} />
      )}
      {mode !== 'stopped' && (
        <DateTimeField
          {...form.getField('endedAt')}
          error={workedHours === null && t('errors:code.labor_end_before_start')}
          onChange={(endedAt) => handleTimeChange({ endedAt })}
        />
      )}
      <DecimalField
        suffix="h"
        hint={workedHours && t('workedHint', { hours: formatHours(workedHours) })}
        {...form.getField('billableHours')}
      />
      <TextField
        kind="multiline"
        hint={t('common:customerSeesThis')}
        {...form.getField('description')}
        label={t('workPerformed')}
      />
      {mode === 'edit' && form.hasField('rate') && <DecimalField {...form.getField('rate')} />}
    </FormSheet>
  );
}
