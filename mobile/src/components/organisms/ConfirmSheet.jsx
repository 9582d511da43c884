import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Column } from '../atoms/Column.jsx';
import { Sheet } from './Sheet.jsx';

/** Closes with true when the user confirms: `if (await showOverlay(ConfirmSheet, { title, confirmLabel })) …` */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, isDestructive = false, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} message={message} onDismiss={onClose}>
      <Column gap="sm">
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'accent'}
          onPress={() => onClose(true)}
        />
        <ActionButton label={cancelLabel ?? t('cancel')} variant="text" onPress={() => onClose(false)} />
      </Column>
    </Sheet>
  );
}
