import { buildDelete } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSave } from '#hooks/useSave.js';
import { ConfirmSheet } from './ConfirmSheet.jsx';

/** Returns `confirmAndDelete(entity, id, { title, message })`, which asks first and resolves with whether it deleted. */
export function useConfirmedDelete() {
  const { t } = useTranslation();
  const save = useSave();
  const showOverlay = useOverlay();

  return async function confirmAndDelete(entity, id, sheetProps) {
    const defaults = { message: t('cannotUndo'), confirmLabel: t('delete'), isDestructive: true };
    const isConfirmed = await showOverlay(ConfirmSheet, { ...defaults, ...sheetProps });
    return Boolean(isConfirmed) && save(buildDelete(entity, id));
  };
}
