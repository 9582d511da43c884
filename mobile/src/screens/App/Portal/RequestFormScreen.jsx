import { PRIORITIES, WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { PhotosField } from '#components/organisms/attachments/PhotosField.jsx';
import { useAddFiles } from '#components/organisms/attachments/useAddFiles.js';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useCompany, useCurrentUser, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { getValuesForCustomer, getValuesForEquipment } from '#repositories/workOrders/workOrderDefaults.js';

const FIELD_NAMES = ['customerId', 'description', 'type', 'priority', 'equipmentId', 'branchId', 'customerReference'];

/** An optional RecordField that is left out when the customer has no row of `entity` to choose. */
function OwnRecordField({ entity, ...fieldProps }) {
  const { t } = useTranslation();
  const hasChoices = useRows(entity).some((row) => !row.archivedAt);
  if (!hasChoices && !fieldProps.value) return null;
  return <RecordField entity={entity} placeholder={t('optional')} {...fieldProps} />;
}

/** Creates a request of the portal user's customer, for `equipmentId` when given. */
export function RequestFormScreen({ navigation, route }) {
  const { t } = useTranslation('portal');
  const { customerId } = useCurrentUser();
  const { database } = useSession().syncClient;
  const company = useCompany();
  const addFiles = useAddFiles();
  const typeOptions = useEnumOptions(WORK_ORDER_TYPES);
  const priorityOptions = useEnumOptions(PRIORITIES);
  const [isAddingPhotos, setIsAddingPhotos] = useState(false);

  const form = useEntityForm({
    entity: 'workOrder',
    fieldNames: FIELD_NAMES,
    initialValues: {
      ...getValuesForCustomer(database, customerId),
      ...getValuesForEquipment(database, route.params?.equipmentId, { customerId }),
      photos: [],
    },
    async onSaved(workOrderId) {
      await addFiles({ ownerType: 'work_order', ownerId: workOrderId }, form.values.photos);
      navigation.replace('WorkOrder', { workOrderId });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('form.title')}
      subtitle={company.name}
      submitLabel={t('form.send')}
      isSubmitDisabled={isAddingPhotos}
    >
      <TextField
        kind="multiline"
        hint={t('form.descriptionHint')}
        {...form.getField('description')}
        label={t('form.description')}
      />
      <ChipsField options={typeOptions} {...form.getField('type')} />
      <ChipsField options={priorityOptions} {...form.getField('priority')} label={t('form.priority')} />
      <OwnRecordField
        entity="equipment"
        {...form.getField('equipmentId')}
        onChange={(id) => form.setValues(getValuesForEquipment(database, id, form.values))}
      />
      <OwnRecordField entity="branch" {...form.getField('branchId')} />
      <TextField
        kind="code"
        placeholder={t('common:optional')}
        hint={t('form.referenceHint')}
        {...form.getField('customerReference')}
        label={t('form.reference')}
      />
      <PhotosField {...form.getField('photos')} label={t('attachments:photos')} onBusyChange={setIsAddingPhotos} />
    </FormScreen>
  );
}
