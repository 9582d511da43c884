import { useState } from 'react';
import { Chip } from '../../atoms/Chip.jsx';
import { Column } from '../../atoms/Column.jsx';
import { ChipGroup } from '../ChipGroup.jsx';
import { TextField } from './TextField.jsx';

/** An array of strings, typed with commas between them or, with `isMultiline`, one per line. `suggestions` add in a tap. */
export function TextListField({ value, onChange, isMultiline = false, suggestions = [], ...fieldProps }) {
  const joinItems = (items) => items.join(isMultiline ? '\n' : ', ');
  const [text, setText] = useState(() => joinItems(value ?? []));

  function handleChange(typedText) {
    const items = typedText.split(isMultiline ? '\n' : /[,;]/).map((item) => item.trim());
    setText(typedText);
    onChange(items.filter(Boolean));
  }

  return (
    <Column gap="sm">
      <TextField kind={isMultiline ? 'multiline' : 'text'} value={text} onChange={handleChange} {...fieldProps} />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((item) => (
            <Chip key={item} icon="plus" label={item} onPress={() => handleChange(joinItems([...value, item]))} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
