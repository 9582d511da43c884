import { useTranslation } from 'react-i18next';
import { useEntityForm } from '#hooks/forms/useEntityForm.js';
import { BarcodeField } from '../molecules/fields/BarcodeField.jsx';
import { TextField } from '../molecules/fields/TextField.jsx';
import { FormSheet } from './FormSheet.jsx';

/** The few fields that make a usable row. The first one starts with the text that the user searched for. */
const FIELD_NAMES = {
  customer: ['name', 'address', 'phone'],
  branch: ['name', 'address'],
  contact: ['name', 'phone', 'email'],
  equipment: ['serial', 'model', 'name'],
  supplier: ['name', 'email', 'phone'],
};
const INPUT_KINDS = { name: 'name', model: 'name', address: 'name', phone: 'phone', email: 'email' };

/** Creates a missing row from inside its picker, with `fixedValues` such as its customer. Closes with the new id. */
export function CreateRecordSheet({ entity, fixedValues = {}, initialText, onClose }) {
  const { t } = useTranslation();
  const fieldNames = FIELD_NAMES[entity];
  const form = useEntityForm({
    entity,
    fieldNames: [...fieldNames, ...Object.keys(fixedValues)],
    initialValues: { ...fixedValues, [fieldNames[0]]: initialText },
    onSaved: onClose,
  });

  return (
    <FormSheet form={form} title={t(`createRecord.${entity}`)} onClose={onClose}>
      {fieldNames.map((name) =>
        name === 'serial' ? (
          <BarcodeField key={name} {...form.getField(name)} />
        ) : (
          <TextField key={name} kind={INPUT_KINDS[name]} {...form.getField(name)} />
        ),
      )}
    </FormSheet>
  );
}
