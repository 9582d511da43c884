import { OWNERSHIPS } from '@wrenchbook/domain/equipment/equipment.js';
import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { FormHeading } from '#components/molecules/fields/FormHeading.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { CreatableRecordField } from '#components/organisms/CreatableRecordField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useRow } from '#hooks/useRows.js';
import { SerialField } from './SerialField.jsx';

const FIELD_NAMES = [
  'serial',
  'model',
  'name',
  'customerId',
  'branchId',
  'ownership',
  'saleDate',
  'warrantyEnd',
  'contractEnd',
  'technicianId',
  'notes',
];

const canReceiveExpiryNotifications = (user) => user.active && isEmployee(user.role);

/** Edits the equipment `equipmentId`, or creates one, for `customerId` when given. */
export function EquipmentFormScreen({ navigation, route }) {
  const { equipmentId, customerId: initialCustomerId = null } = route.params ?? {};
  const { t } = useTranslation('equipment');
  const equipment = useRow('equipment', equipmentId);
  const ownershipOptions = useEnumOptions(OWNERSHIPS);
  const form = useEntityForm({
    entity: 'equipment',
    row: equipment,
    fieldNames: FIELD_NAMES,
    initialValues: equipment ? {} : { customerId: initialCustomerId },
    onSaved: (id) => (equipment ? navigation.goBack() : navigation.replace('Equipment', { equipmentId: id })),
  });
  const { customerId } = form.values;

  return (
    <FormScreen form={form} title={t(equipment ? 'form.editTitle' : 'common:createRecord.equipment')}>
      <SerialField form={form} />
      <TextField kind="name" {...form.getField('model')} />
      <TextField hint={t('form.nameHint')} {...form.getField('name')} />
      <CreatableRecordField
        entity="customer"
        placeholder={t('form.noCustomer')}
        {...form.getField('customerId')}
        onChange={(id) => id !== customerId && form.setValues({ customerId: id, branchId: null })}
      />
      {Boolean(customerId) && (
        <CreatableRecordField
          entity="branch"
          filter={{ customerId }}
          placeholder={t('common:optional')}
          {...form.getField('branchId')}
        />
      )}
      <ChipsField options={ownershipOptions} {...form.getField('ownership')} />
      <FormHeading title={t('form.coverageTitle')} />
      <DateField {...form.getField('saleDate')} />
      <FieldRow>
        <DateField {...form.getField('warrantyEnd')} />
        <DateField {...form.getField('contractEnd')} />
      </FieldRow>
      <RecordField
        entity="user"
        isSelectable={canReceiveExpiryNotifications}
        placeholder={t('common:optional')}
        hint={t('form.technicianHint')}
        {...form.getField('technicianId')}
      />
      <FormHeading title={t('form.notesTitle')} />
      <TextField kind="multiline" hint={t('customers:notesHint')} {...form.getField('notes')} />
    </FormScreen>
  );
}
