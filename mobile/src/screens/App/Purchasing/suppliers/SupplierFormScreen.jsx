import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { useRow } from '#hooks/useRows.js';

/** Edits the supplier `supplierId`, or creates one. */
export function SupplierFormScreen({ navigation, route }) {
  const supplierId = route.params?.supplierId;
  const { t } = useTranslation('purchasing');
  const form = useEntityForm({
    entity: 'supplier',
    row: useRow('supplier', supplierId),
    fieldNames: ['name', 'email', 'phone', 'address', 'notes'],
    onSaved: (id) => (supplierId ? navigation.goBack() : navigation.replace('Supplier', { supplierId: id })),
  });

  return (
    <FormScreen form={form} title={t(supplierId ? 'suppliers.edit' : 'common:createRecord.supplier')}>
      <TextField kind="name" {...form.getField('name')} />
      <TextField kind="email" hint={t('suppliers.emailHint')} {...form.getField('email')} />
      <TextField kind="phone" {...form.getField('phone')} />
      <TextField kind="name" {...form.getField('address')} />
      <TextField kind="multiline" {...form.getField('notes')} />
    </FormScreen>
  );
}
