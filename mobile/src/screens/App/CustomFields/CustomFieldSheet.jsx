import { CUSTOM_FIELD_ENTITIES, CUSTOM_FIELD_TYPES } from '@wrenchbook/domain/customFields/customFieldDef.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { ChoicesField } from '#components/molecules/fields/ChoicesField.jsx';
import { SelectField } from '#components/molecules/fields/SelectField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getNextSortIndex } from '#repositories/ordering.js';

/** Edits `definition`, or creates one that is first set to show on `entity`. */
export function CustomFieldSheet({ definition, entity = 'workOrder', onClose }) {
  const { t } = useTranslation('checklists');
  const sortIndex = getNextSortIndex(useRows('customFieldDef'));
  const typeOptions = useEnumOptions(CUSTOM_FIELD_TYPES);
  const entityOptions = CUSTOM_FIELD_ENTITIES.map((value) => ({ value, label: t(`terms:entity.${value}`) }));
  // A definition is archived and never deleted, so that values queued on other phones are still accepted.
  const [archiveAction] = useRemovalActions('customFieldDef', definition ?? {});
  const form = useEntityForm({
    entity: 'customFieldDef',
    row: definition,
    fieldNames: ['entity', 'label', 'type', 'options', 'required', 'sortIndex'],
    initialValues: definition ? {} : { entity, sortIndex },
    onSaved: onClose,
  });
  const requiredHint = t(
    form.values.entity === 'workOrder' ? 'customFields.requiredOnJobHint' : 'customFields.requiredHint',
  );

  async function handleArchive() {
    await archiveAction.onPress();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(definition ? 'customFields.edit' : 'customFields.new')}
      message={definition && joinDetails(t(`terms:entity.${definition.entity}`), t(`terms:value.${definition.type}`))}
      secondaryAction={definition && { label: t('common:archive'), onPress: handleArchive }}
      onClose={onClose}
    >
      <TextField {...form.getField('label')} />
      {!definition && <SelectField options={entityOptions} {...form.getField('entity')} />}
      {!definition && <ChipsField options={typeOptions} hint={t('customFields.typeHint')} {...form.getField('type')} />}
      {form.values.type === 'choice' && <ChoicesField {...form.getField('options')} />}
      <SwitchField hint={requiredHint} {...form.getField('required')} />
      {definition && (
        <AppText variant="small" color="textSecondary">
          {t('customFields.archiveHint')}
        </AppText>
      )}
    </FormSheet>
  );
}
