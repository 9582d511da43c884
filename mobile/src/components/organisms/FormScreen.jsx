import { useTranslation } from 'react-i18next';
import { FormHeading } from '../molecules/fields/FormHeading.jsx';
import { CustomFieldInputs } from './CustomFieldInputs.jsx';
import { DiscardGuard } from './DiscardGuard.jsx';
import { Screen } from './Screen.jsx';
import { ScrollContent } from './ScrollContent.jsx';

/** A form, followed by its entity's custom fields, with a pinned Save button. It asks before edits are discarded. */
export function FormScreen({ form, submitLabel, isSubmitDisabled, children, ...screenProps }) {
  const { t } = useTranslation();
  const primaryAction = {
    label: submitLabel ?? t('save'),
    isLoading: form.isSubmitting,
    disabled: isSubmitDisabled,
    onPress: form.submit,
  };
  return (
    <Screen isModal hasBanner={false} primaryAction={primaryAction} {...screenProps}>
      <DiscardGuard isDirty={form.isDirty} hasUnsavedChanges={form.hasUnsavedChanges} />
      <ScrollContent gap="lg">
        {children}
        {form.customFieldDefinitions?.length > 0 && (
          <>
            <FormHeading title={t('terms:field.customFields')} />
            <CustomFieldInputs form={form} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
