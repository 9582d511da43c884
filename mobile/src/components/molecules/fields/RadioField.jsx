import { CheckRow } from '../CheckRow.jsx';
import { RowGroup } from '../RowGroup.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/** A choice among `options` (`[{ value, label, hint }]`), one per row. */
export function RadioField({ options, value, onChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <RowGroup>
        {options.map((option) => (
          <CheckRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.hint}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
