import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useRow } from '#hooks/useRows.js';
import { TEMPLATE_ITEM_FIELDS } from '#repositories/workOrders/checklists.js';
import { TemplateItemsField } from './TemplateItemsField.jsx';

/** Edits the checklist or questionnaire `templateId` of `entity`, or creates one: empty, or as a copy of `sourceId`. */
export function TemplateFormScreen({ navigation, route }) {
  const { t } = useTranslation('checklists');
  const { entity, templateId, sourceId } = route.params;
  const template = useRow(entity, templateId);
  const source = useRow(entity, sourceId);
  const itemField = TEMPLATE_ITEM_FIELDS[entity];

  function requireItems(mutation, values) {
    if (values[itemField].length === 0) throw createRequiredError(itemField);
    return [mutation];
  }

  const form = useEntityForm({
    entity,
    row: template,
    fieldNames: ['name', itemField],
    initialValues: source && { name: t('templates.copyName', { name: source.name }), [itemField]: source[itemField] },
    extendSave: requireItems,
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={t(templateId ? `${entity}.edit` : `${entity}.new`)}>
      {template && <InlineMessage message={t('templates.editHint')} />}
      <TextField {...form.getField('name')} />
      <TemplateItemsField entity={entity} {...form.getField(itemField)} />
    </FormScreen>
  );
}
