import { useTranslation } from 'react-i18next';
import { ChipsField } from './ChipsField.jsx';
import { DateField } from './DateField.jsx';
import { DecimalField } from './DecimalField.jsx';
import { SelectField } from './SelectField.jsx';
import { TextField } from './TextField.jsx';

const MAX_CHIP_COUNT = 4;

/** The input for a custom field or a question, by the `type` and `options` of its `descriptor`. */
export function TypedValueField({ descriptor, isMultiline = false, ...fieldProps }) {
  const { t } = useTranslation('terms');

  switch (descriptor.type) {
    case 'number':
      return <DecimalField isSigned {...fieldProps} />;
    case 'date':
      return <DateField {...fieldProps} />;
    case 'bool':
    case 'yesno': {
      const options = [
        { value: true, label: t('yes') },
        { value: false, label: t('no') },
      ];
      return <ChipsField options={options} isClearable {...fieldProps} />;
    }
    case 'choice': {
      // A stored value stays visible after its option has been removed.
      const choices = [...new Set([...descriptor.options, fieldProps.value].filter(Boolean))];
      const ChoiceField = choices.length > MAX_CHIP_COUNT ? SelectField : ChipsField;
      return <ChoiceField options={choices.map((value) => ({ value, label: value }))} isClearable {...fieldProps} />;
    }
    default:
      return <TextField kind={isMultiline ? 'multiline' : 'text'} {...fieldProps} />;
  }
}
