import { Icon } from '../atoms/Icon.jsx';
import { ListRow } from './ListRow.jsx';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

/** A ListRow that ends in a checkbox or, with `role="radio"`, a radio button. */
export function CheckRow({ isChecked, role = 'checkbox', ...rowProps }) {
  const icon = <Icon name={isChecked ? ICONS[role].on : ICONS[role].off} color={isChecked ? 'primary' : 'outline'} />;
  return <ListRow role={role} aria-checked={isChecked} trailing={icon} {...rowProps} />;
}
