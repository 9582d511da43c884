import { useState } from 'react';
import { Chip } from '../../atoms/Chip.jsx';
import { Column } from '../../atoms/Column.jsx';
import { Row } from '../../atoms/Row.jsx';
import { TextField } from './TextField.jsx';
import { StyleSheet } from 'react-native';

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
    <Column>
      <TextField kind={isMultiline ? 'multiline' : 'text'} value={text} onChange={handleChange} {...fieldProps} />
      <Row isWrapping style={styles.suggestions}>
        {suggestions.map((item) => (
          <Chip key={item} icon="plus" label={item} onPress={() => handleChange(joinItems([...value, item]))} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
