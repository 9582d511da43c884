import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRowsByIds } from '#hooks/useRows.js';
import { PickerField } from '../../molecules/fields/PickerField.jsx';
import { AssigneeSheet } from './AssigneeSheet.jsx';

export function AssigneesField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('workOrders');
  const showOverlay = useOverlay();
  const names = useRowsByIds('user', value).map((user) => user.name);

  async function handlePress() {
    const assigneeIds = await showOverlay(AssigneeSheet, { assigneeIds: value });
    if (assigneeIds) onChange(assigneeIds);
  }

  return <PickerField text={names.join(', ')} placeholder={t('nobodyYet')} onPress={handlePress} {...fieldProps} />;
}
