import { useTranslation } from 'react-i18next';
import { ChipsField } from './ChipsField.jsx';
import { DateField } from './DateField.jsx';
import { DecimalField } from './DecimalField.jsx';
import { SelectField } from './SelectField.jsx';
import { TextField } from './TextField.jsx';
import { YesNoField } from './YesNoField.jsx';

const MAX_CHIP_COUNT = 4;

/** The input for a custom field or a question, by the `type` and `options` of its `descriptor`. */
export function TypedValueField({ descriptor, isMultiline = false, ...fieldProps }) {
  const { t } = useTranslation('checklists');

  switch (descriptor.type) {
    case 'number':
      return <DecimalField isSigned placeholder={t('placeholder.number')} {...fieldProps} />;
    case 'date':
      return <DateField {...fieldProps} />;
    case 'bool':
    case 'yesno':
      return <YesNoField {...fieldProps} />;
    case 'choice': {
      // A stored value stays visible after its option has been removed.
      const choices = [...new Set([...descriptor.options, fieldProps.value].filter(Boolean))];
      const ChoiceField = choices.length > MAX_CHIP_COUNT ? SelectField : ChipsField;
      return <ChoiceField options={choices.map((value) => ({ value, label: value }))} isClearable {...fieldProps} />;
    }
    default:
      return (
        <TextField placeholder={t('placeholder.text')} kind={isMultiline ? 'multiline' : 'text'} {...fieldProps} />
      );
  }
}
