import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { InlineMessage } from '../molecules/InlineMessage.jsx';
import { CustomFieldInputs } from './CustomFieldInputs.jsx';
import { DiscardSheet } from './DiscardSheet.jsx';
import { Sheet } from './Sheet.jsx';

/** A short form in a sheet, followed by its entity's custom fields, with a pinned Save. It asks before discarding edits. */
export function FormSheet({ form, submitLabel, onClose, children, ...sheetProps }) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const primaryAction = { label: submitLabel ?? t('save'), isLoading: form.isSubmitting, onPress: form.submit };

  async function handleDismiss() {
    if (!form.hasUnsavedChanges() || (await showOverlay(DiscardSheet))) onClose();
  }

  return (
    <Sheet primaryAction={primaryAction} onDismiss={handleDismiss} canSwipeDown={!form.isDirty} {...sheetProps}>
      {children}
      {form.customFieldDefinitions && <CustomFieldInputs form={form} />}
      {form.requestError && <InlineMessage tone="error" message={translateError(t, form.requestError)} />}
    </Sheet>
  );
}
