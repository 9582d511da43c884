import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useToast } from '#hooks/useToast.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { ChipsField } from '../../molecules/fields/ChipsField.jsx';
import { DateTimeField } from '../../molecules/fields/DateTimeField.jsx';
import { SwitchField } from '../../molecules/fields/SwitchField.jsx';
import { InlineMessage } from '../../molecules/InlineMessage.jsx';
import { ListRow } from '../../molecules/ListRow.jsx';
import { RowGroup } from '../../molecules/RowGroup.jsx';
import { DiscardSheet } from '../DiscardSheet.jsx';
import { FormSheet } from '../FormSheet.jsx';
import { useConfirmedDelete } from '../useConfirmedDelete.js';
import { useVisitForm } from './useVisitForm.js';
import { VisitTechnicianField } from './VisitTechnicianField.jsx';
import { VisitWorkOrderField } from './VisitWorkOrderField.jsx';

const MINUTES_PER_HOUR = 60;
const DURATION_MINUTES = [30, 60, 120, 240];

/**
 * Books a visit on `date` with `initialValues`, or moves, reassigns and removes `visit`.
 * With `onOpenWorkOrder`, the sheet links to the work order that it was opened for.
 */
export function VisitSheet({ visit, date, initialValues, onOpenWorkOrder, onClose }) {
  const { t } = useTranslation('schedule');
  const { formatInterval } = useScheduleFormatters();
  const { role } = useCurrentUser();
  const { showSuccess } = useToast();
  const showOverlay = useOverlay();
  const confirmAndDelete = useConfirmedDelete();
  const form = useVisitForm({ visit, date, initialValues, onSaved: handleSaved });
  const fixedWorkOrderId = (visit ?? initialValues)?.workOrderId;
  const workOrder = useRow('workOrder', fixedWorkOrderId);
  const customer = useRow('customer', workOrder?.customerId);
  const technician = useRow('user', form.values.technicianId);
  const previousTechnician = useRow('user', visit?.technicianId);

  const durationOptions = DURATION_MINUTES.map((value) => ({
    value,
    label:
      value < MINUTES_PER_HOUR
        ? t('sheet.minutes', { count: value })
        : t('sheet.hours', { count: value / MINUTES_PER_HOUR }),
  }));

  function handleSaved() {
    showSuccess(t(visit ? 'sheet.changed' : 'sheet.booked'));
    onClose();
  }

  async function handleRemove() {
    const texts = {
      title: t('sheet.removeTitle'),
      message: t('sheet.removeMessage'),
      confirmLabel: t('sheet.removeVisit'),
    };
    if (await confirmAndDelete('visit', visit.id, texts)) onClose();
  }

  async function handleOpenWorkOrder() {
    if (form.hasUnsavedChanges() && !(await showOverlay(DiscardSheet))) return;
    onClose();
    onOpenWorkOrder(workOrder.id);
  }

  return (
    <FormSheet
      form={form}
      title={t(visit ? 'changeVisit' : 'bookVisit')}
      submitLabel={visit ? undefined : t('bookVisit')}
      secondaryAction={visit && { label: t('common:remove'), variant: 'danger', onPress: handleRemove }}
      onClose={onClose}
    >
      {!fixedWorkOrderId && <VisitWorkOrderField {...form.getField('workOrderId')} onChange={form.setWorkOrder} />}
      {workOrder && onOpenWorkOrder && (
        <RowGroup>
          <ListRow
            title={getWorkOrderTitle(workOrder)}
            titleLines={2}
            subtitle={joinDetails(workOrder.number, customer?.name)}
            accessibilityHint={t('sheet.openWorkOrder')}
            onPress={handleOpenWorkOrder}
          />
        </RowGroup>
      )}
      {isOffice(role) && (
        <VisitTechnicianField
          visitId={form.rowId}
          date={toCalendarDate(new Date(form.values.startsAt))}
          {...form.getField('technicianId')}
          onChange={form.setTechnician}
        />
      )}
      {form.canUnassign && (
        <SwitchField
          {...form.getField('shouldUnassign')}
          label={t('sheet.unassign', { name: previousTechnician?.name })}
        />
      )}
      <DateTimeField {...form.getField('startsAt')} onChange={form.setStart} />
      <ChipsField
        label={t('sheet.duration')}
        options={durationOptions}
        value={form.durationMinutes}
        onChange={form.setDuration}
      />
      {form.overlappingVisits.map((other) => (
        <InlineMessage
          key={other.id}
          tone="warning"
          message={t('sheet.overlap', {
            name: technician?.name,
            time: formatInterval(other),
            title: getWorkOrderTitle(other.workOrder),
          })}
        />
      ))}
      <DateTimeField
        {...form.getField('endsAt')}
        error={form.durationMinutes <= 0 && t('errors:code.visit_end_before_start')}
        onChange={form.setEnd}
      />
    </FormSheet>
  );
}
