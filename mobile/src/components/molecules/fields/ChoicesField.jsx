import { useTranslation } from 'react-i18next';
import { TextListField } from './TextListField.jsx';

/** The options of a choice question or custom field. */
export function ChoicesField(fieldProps) {
  const { t } = useTranslation('checklists');
  return <TextListField isMultiline hint={t('choicesHint')} {...fieldProps} />;
}
