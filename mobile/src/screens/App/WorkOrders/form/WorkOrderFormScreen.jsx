import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { PRIORITIES, WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { CreatableRecordField } from '#components/organisms/CreatableRecordField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { AssigneesField } from '#components/organisms/workOrders/AssigneesField.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { getValuesForCustomer, getValuesForEquipment } from '#repositories/workOrders/workOrderDefaults.js';

const FIELD_NAMES = [
  'customerId',
  'description',
  'type',
  'priority',
  'branchId',
  'contactId',
  'equipmentId',
  'dueDate',
  'assigneeIds',
  'customerReference',
];

/** Edits the work order `workOrderId`, or creates one, for `customerId` or `equipmentId` when given. */
export function WorkOrderFormScreen({ navigation, route }) {
  const { workOrderId, customerId: initialCustomerId = null, equipmentId: initialEquipmentId } = route.params ?? {};
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const { database } = useSession().syncClient;
  const workOrder = useRow('workOrder', workOrderId);
  const typeOptions = useEnumOptions(WORK_ORDER_TYPES);
  const priorityOptions = useEnumOptions(PRIORITIES);

  function getInitialValues() {
    if (workOrder) return {};
    return initialEquipmentId
      ? getValuesForEquipment(database, initialEquipmentId, {})
      : getValuesForCustomer(database, initialCustomerId);
  }

  const form = useEntityForm({
    entity: 'workOrder',
    row: workOrder,
    fieldNames: FIELD_NAMES,
    initialValues: getInitialValues(),
    getRequiredFields: (values) => (values.equipmentId ? [] : ['customerId']),
    onSaved: (id) => (workOrder ? navigation.goBack() : navigation.replace('WorkOrder', { workOrderId: id })),
  });
  const { customerId, branchId } = form.values;
  const customerFilter = customerId ? { customerId } : undefined;

  return (
    <FormScreen form={form} title={t(workOrder ? 'form.editTitle' : 'form.newTitle')} subtitle={workOrder?.number}>
      <CreatableRecordField
        entity="customer"
        disabled={!form.hasField('customerId')}
        hint={!customerId && form.values.equipmentId ? t('form.ownEquipmentHint') : undefined}
        {...form.getField('customerId')}
        onChange={(id) => id !== customerId && form.setValues(getValuesForCustomer(database, id))}
      />
      <TextField
        kind="multiline"
        placeholder={t('form.descriptionPlaceholder')}
        hint={t('form.descriptionHint')}
        {...form.getField('description')}
      />
      <ChipsField options={typeOptions} {...form.getField('type')} />
      <ChipsField options={priorityOptions} {...form.getField('priority')} />
      <CreatableRecordField
        entity="equipment"
        filter={form.hasField('customerId') ? customerFilter : { customerId }}
        fixedValues={{ customerId, branchId }}
        placeholder={t('common:optional')}
        {...form.getField('equipmentId')}
        onChange={(id) => form.setValues(getValuesForEquipment(database, id, form.values))}
      />
      {customerFilter && (
        <CreatableRecordField
          entity="branch"
          filter={customerFilter}
          placeholder={t('common:optional')}
          {...form.getField('branchId')}
        />
      )}
      {customerFilter && (
        <CreatableRecordField
          entity="contact"
          filter={customerFilter}
          placeholder={t('common:optional')}
          {...form.getField('contactId')}
        />
      )}
      <DateField {...form.getField('dueDate')} />
      {isOffice(role) && <AssigneesField {...form.getField('assigneeIds')} />}
      <TextField kind="code" hint={t('form.referenceHint')} {...form.getField('customerReference')} />
    </FormScreen>
  );
}
