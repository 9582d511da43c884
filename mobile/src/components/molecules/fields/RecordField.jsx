import { useOverlay } from '#hooks/useOverlay.js';
import { useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { getRecordTitle, listRecordOptions } from '#repositories/recordOptions.js';
import { PickerSheet } from '../../organisms/PickerSheet.jsx';
import { PickerField } from './PickerField.jsx';

const AVATAR_ENTITIES = ['user', 'customer', 'contact'];
const SCANNABLE_ENTITIES = ['equipment', 'part'];

/**
 * The id of a row of `entity`, picked from a searchable sheet. `filter` and `isSelectable(row)` narrow the choice.
 * `creation` (`{ label, Sheet, props }`) lets the user create a missing row inside the picker.
 */
export function RecordField({
  entity,
  filter,
  isSelectable,
  creation,
  value,
  onChange,
  isClearable = true,
  ...fieldProps
}) {
  const { database } = useSession().syncClient;
  const showOverlay = useOverlay();
  const row = useRow(entity, value);

  async function handlePress() {
    const id = await showOverlay(PickerSheet, {
      title: fieldProps.label,
      options: listRecordOptions(database, entity, filter, isSelectable),
      selectedValue: value,
      canScan: SCANNABLE_ENTITIES.includes(entity),
      hasAvatars: AVATAR_ENTITIES.includes(entity),
      creation,
    });
    if (id) onChange(id);
  }

  return (
    <PickerField
      text={row && getRecordTitle(entity, row)}
      onPress={handlePress}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    />
  );
}
