import { toggleItem } from '#repositories/toggleItem.js';
import { Chip } from '../../atoms/Chip.jsx';
import { ChipGroup } from '../ChipGroup.jsx';
import { FieldFrame } from './FieldFrame.jsx';

/**
 * A choice among a few `options` (`[{ value, label }]`) in one tap. With `isMultiple` the value is an array;
 * with `isClearable`, tapping the chosen option clears it.
 */
export function ChipsField({ label, hint, error, value, onChange, options, isMultiple = false, isClearable = false }) {
  const isSelected = (option) => (isMultiple ? value.includes(option.value) : value === option.value);

  function handlePress(option) {
    if (!isMultiple) onChange(isClearable && isSelected(option) ? null : option.value);
    else onChange(toggleItem(value, option.value));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected(option)}
            label={option.label}
            isSelected={isSelected(option)}
            onPress={() => handlePress(option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
