import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.jsx';

/** Closes with true when the user agrees to lose unsaved edits. */
export function DiscardSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('form.keepEditing')}
      isDestructive
      onClose={onClose}
    />
  );
}
