import { getEquipmentTitle } from '@wrenchbook/domain/equipment/getEquipmentTitle.js';
import { INTERVAL_UNITS } from '@wrenchbook/domain/maintenance/dueDates.js';
import { WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { FormHeading } from '#components/molecules/fields/FormHeading.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { AssigneesField } from '#components/organisms/workOrders/AssigneesField.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useToday } from '#hooks/useNow.js';
import { useRow } from '#hooks/useRows.js';
import { DueDatesPreview } from './DueDatesPreview.jsx';

const FIELD_NAMES = [
  'equipmentId',
  'intervalValue',
  'intervalUnit',
  'startDate',
  'leadDays',
  'description',
  'workOrderType',
  'templateId',
  'assigneeIds',
  'active',
];

/** Edits the schedule `maintenanceScheduleId`, or creates one for `equipmentId`. */
export function MaintenanceScheduleFormScreen({ navigation, route }) {
  const { equipmentId, maintenanceScheduleId } = route.params;
  const { t } = useTranslation('equipment');
  const today = useToday();
  const schedule = useRow('maintenanceSchedule', maintenanceScheduleId);
  const equipment = useRow('equipment', equipmentId);
  const unitOptions = useEnumOptions(INTERVAL_UNITS);
  const typeOptions = useEnumOptions(WORK_ORDER_TYPES);
  const form = useEntityForm({
    entity: 'maintenanceSchedule',
    row: schedule,
    fieldNames: FIELD_NAMES,
    initialValues: schedule ? {} : { equipmentId, intervalValue: 3, intervalUnit: 'month', startDate: today },
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t(schedule ? 'schedule.edit' : 'schedule.newTitle')}
      subtitle={equipment && getEquipmentTitle(equipment)}
    >
      <SwitchField hint={t('schedule.activeHint')} {...form.getField('active')} />
      <TextField kind="integer" selectTextOnFocus maxLength={3} {...form.getField('intervalValue')} />
      <ChipsField options={unitOptions} {...form.getField('intervalUnit')} label={null} />
      <FieldRow>
        <DateField isClearable={false} {...form.getField('startDate')} />
        <TextField
          kind="integer"
          selectTextOnFocus
          maxLength={3}
          hint={t('schedule.leadHint')}
          {...form.getField('leadDays')}
        />
      </FieldRow>
      <DueDatesPreview values={form.values} savedSchedule={schedule} />
      <FormHeading title={t('schedule.eachOrder')} />
      <TextField kind="multiline" hint={t('workOrders:form.descriptionHint')} {...form.getField('description')} />
      <ChipsField options={typeOptions} {...form.getField('workOrderType')} />
      <RecordField
        entity="checklistTemplate"
        placeholder={t('common:optional')}
        {...form.getField('templateId')}
        label={t('terms:entity.checklistTemplate')}
      />
      <AssigneesField {...form.getField('assigneeIds')} />
    </FormScreen>
  );
}
