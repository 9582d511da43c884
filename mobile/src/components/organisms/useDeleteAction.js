import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from './useConfirmedDelete.js';

/** Returns the Delete button of a sheet that edits `row`; null without a row. `confirmation` is ConfirmSheet's props. */
export function useDeleteAction(entity, row, confirmation, onDeleted) {
  const { t } = useTranslation();
  const confirmAndDelete = useConfirmedDelete();

  async function handlePress() {
    if (await confirmAndDelete(entity, row.id, confirmation)) onDeleted();
  }

  return row ? { label: confirmation.confirmLabel ?? t('delete'), variant: 'danger', onPress: handlePress } : null;
}
