import { useTranslation } from 'react-i18next';
import { useTypedValueFormatter } from '#hooks/formatting/useTypedValueFormatter.js';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { DetailRow } from '../molecules/DetailRow.jsx';
import { Section } from '../molecules/Section.jsx';

/** The section of a detail screen with the custom fields of `row`. It renders nothing when `entity` has none. */
export function CustomFieldValues({ entity, row, action }) {
  const { t } = useTranslation();
  const definitions = useCustomFieldDefinitions(entity);
  const formatTypedValue = useTypedValueFormatter();

  return (
    <Section title={t('terms:field.customFields')} action={action}>
      {definitions.map(({ id, key, label, type }) => {
        const text = formatTypedValue(type, row.customFields?.[key]);
        return (
          <DetailRow key={id} label={label} value={text ?? t('notSet')} valueColor={text ? 'text' : 'textSecondary'} />
        );
      })}
    </Section>
  );
}
