import { useTranslation } from 'react-i18next';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useRows } from '#hooks/useRows.js';

/** Edits `contact`, or creates one. A customer's first contact starts as its primary contact. */
export function ContactSheet({ customerId, contact, onClose }) {
  const { t } = useTranslation('customers');
  const hasContacts = useRows('contact', { customerId }).some((other) => !other.archivedAt);
  const hasBranches = useRows('branch', { customerId }).length > 0;
  const form = useEntityForm({
    entity: 'contact',
    row: contact,
    fieldNames: ['customerId', 'name', 'phone', 'email', 'branchId', 'isPrimary'],
    initialValues: contact ? {} : { customerId, isPrimary: !hasContacts },
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t(contact ? 'contact.edit' : 'common:createRecord.contact')} onClose={onClose}>
      <TextField kind="name" {...form.getField('name')} />
      <TextField kind="phone" {...form.getField('phone')} />
      <TextField kind="email" {...form.getField('email')} />
      {hasBranches && (
        <RecordField
          entity="branch"
          filter={{ customerId }}
          placeholder={t('common:optional')}
          {...form.getField('branchId')}
        />
      )}
      {!contact?.archivedAt && <SwitchField hint={t('contact.primaryHint')} {...form.getField('isPrimary')} />}
    </FormSheet>
  );
}
