import { assertChoiceOptions } from '@wrenchbook/domain/customFields/typedValues.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { QUESTION_TYPES } from '@wrenchbook/domain/questionnaires/questions.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { ChoicesField } from '#components/molecules/fields/ChoicesField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useForm } from '#hooks/forms/useForm.js';
import { TEMPLATE_ITEM_FIELDS } from '#repositories/workOrders/checklists.js';

/**
 * Edits `item`, a task or question of a template of `entity`, or creates one. It closes with the items that replace
 * it: one when saved, none when removed.
 */
export function TemplateItemSheet({ entity, item, onClose }) {
  const { t } = useTranslation('checklists');
  const typeOptions = useEnumOptions(QUESTION_TYPES);
  const itemSchema = getEntityDefinition(entity).fields[TEMPLATE_ITEM_FIELDS[entity]].innerType;
  const isQuestion = entity === 'questionnaireTemplate';
  const textGroup = isQuestion ? 'questions' : 'tasks';

  function handleSubmit(values) {
    assertChoiceOptions(values, 'options');
    onClose([itemSchema.cast({ ...values, options: values.type === 'choice' ? values.options : [] })]);
  }

  const form = useForm({
    initialValues: item ?? itemSchema.getDefault(),
    schemas: itemSchema.fields,
    onSubmit: handleSubmit,
  });

  return (
    <FormSheet
      form={form}
      title={t(item ? `${textGroup}.edit` : `${textGroup}.new`)}
      submitLabel={t(item ? 'common:done' : 'common:add')}
      secondaryAction={item && { label: t('common:remove'), variant: 'danger', onPress: () => onClose([]) }}
      onClose={onClose}
    >
      <TextField
        {...form.getField('label')}
        label={t(isQuestion ? 'questions.question' : 'terms:entity.workOrderTask')}
        autoFocus={!item}
      />
      {isQuestion && <ChipsField options={typeOptions} {...form.getField('type')} label={t('questions.answerType')} />}
      {form.values.type === 'choice' && <ChoicesField {...form.getField('options')} />}
      <SwitchField hint={t('requiredHint')} {...form.getField('required')} />
    </FormSheet>
  );
}
