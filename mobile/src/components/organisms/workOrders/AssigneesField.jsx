import { useTranslation } from 'react-i18next';
import { useUserNames } from '#hooks/formatting/useUserNames.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { PickerField } from '../../molecules/fields/PickerField.jsx';
import { AssigneeSheet } from './AssigneeSheet.jsx';

export function AssigneesField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('workOrders');
  const showOverlay = useOverlay();
  const names = useUserNames(value);

  async function handlePress() {
    const assigneeIds = await showOverlay(AssigneeSheet, { assigneeIds: value });
    if (assigneeIds) onChange(assigneeIds);
  }

  return <PickerField text={names} placeholder={t('nobodyYet')} onPress={handlePress} {...fieldProps} />;
}
