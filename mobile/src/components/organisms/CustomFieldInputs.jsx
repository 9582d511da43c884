import { useTranslation } from 'react-i18next';
import { TypedValueField } from '../molecules/fields/TypedValueField.jsx';

/** The inputs for the custom fields of a `useEntityForm` form. */
export function CustomFieldInputs({ form }) {
  const { t } = useTranslation('terms');
  return form.customFieldDefinitions.map((definition) => (
    <TypedValueField
      key={definition.id}
      descriptor={definition}
      {...form.getField(`customFields.${definition.key}`)}
      label={definition.label}
      hint={definition.required ? t('field.required') : undefined}
    />
  ));
}
