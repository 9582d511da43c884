import { useTranslation } from 'react-i18next';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { getRequiredCoordinates } from '#repositories/customers/coordinates.js';
import { CoordinateFields } from '../location/CoordinateFields.jsx';

/** Edits `branch`, or creates one for `customerId`. */
export function BranchSheet({ customerId, branch, onClose }) {
  const { t } = useTranslation('customers');
  const form = useEntityForm({
    entity: 'branch',
    row: branch,
    fieldNames: ['customerId', 'name', 'address', 'latitude', 'longitude'],
    initialValues: branch ? {} : { customerId },
    getRequiredFields: getRequiredCoordinates,
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t(branch ? 'branch.edit' : 'common:createRecord.branch')} onClose={onClose}>
      <TextField kind="name" {...form.getField('name')} />
      <TextField kind="name" {...form.getField('address')} />
      <CoordinateFields form={form} />
    </FormSheet>
  );
}
