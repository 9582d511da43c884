import { NOTIFICATION_EVENTS } from '@wrenchbook/domain/notifications/notificationRule.js';
import { useTranslation } from 'react-i18next';
import { SelectField } from '#components/molecules/fields/SelectField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useDeleteAction } from '#components/organisms/useDeleteAction.js';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { getValuesForEvent, isExpiryEvent } from '#repositories/settings/ruleEvents.js';
import { RecipientsField } from './RecipientsField.jsx';

/** Edits `rule`, or creates one that starts with `event`. */
export function NotificationRuleSheet({ rule, event = NOTIFICATION_EVENTS[0], onClose }) {
  const { t } = useTranslation('settings');
  const deleteAction = useDeleteAction('notificationRule', rule, { title: t('rules.deleteTitle') }, onClose);
  const eventOptions = useEnumOptions(NOTIFICATION_EVENTS);
  const form = useEntityForm({
    entity: 'notificationRule',
    row: rule,
    fieldNames: ['event', 'leadDays', 'recipients', 'active'],
    initialValues: rule ? {} : { ...getValuesForEvent(event), recipients: ['technician'] },
    onSaved: onClose,
  });
  const isExpiry = isExpiryEvent(form.values.event);

  return (
    <FormSheet
      form={form}
      title={t(rule ? 'rules.edit' : 'rules.new')}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <SelectField
        options={eventOptions}
        {...form.getField('event')}
        onChange={(nextEvent) => form.setValues(getValuesForEvent(nextEvent, form.values.leadDays))}
      />
      {isExpiry && (
        <TextField kind="integer" selectTextOnFocus hint={t('rules.leadDaysHint')} {...form.getField('leadDays')} />
      )}
      <RecipientsField isExpiry={isExpiry} {...form.getField('recipients')} />
      {rule && <SwitchField hint={t('rules.activeHint')} {...form.getField('active')} label={t('rules.active')} />}
    </FormSheet>
  );
}
