import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { translateErrorWithField } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { DateTimeField } from '#components/molecules/fields/DateTimeField.jsx';
import { DecimalField } from '#components/molecules/fields/DecimalField.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { SwitchField } from '#components/molecules/fields/SwitchField.jsx';
import { TextField } from '#components/molecules/fields/TextField.jsx';
import { FormSheet } from '#components/organisms/FormSheet.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useForm } from '#hooks/forms/useForm.js';
import { useSession } from '#hooks/useSession.js';

const INPUTS_BY_KIND = {
  text: TextField,
  integer: DecimalField,
  decimal: DecimalField,
  boolean: SwitchField,
  date: DateField,
  instant: DateTimeField,
};
const MULTILINE_FIELDS = ['body', 'description', 'notes'];

/** The plain values of a rejected mutation, and the reference that its error names. */
export function listEditableFields({ mutation, error }) {
  return getEntityDefinition(mutation.entity).fieldList.filter(({ name, kind, references }) => {
    if (references)
      return kind === 'id' && name === error.field && 'getSearchValues' in getEntityDefinition(references);
    return kind in INPUTS_BY_KIND && (mutation.fields[name] ?? null) !== null;
  });
}

function FieldInput({ field, ...fieldProps }) {
  const options = useEnumOptions(field.values ?? []);
  if (field.references) return <RecordField entity={field.references} {...fieldProps} />;
  if (field.values) return <ChipsField options={options} {...fieldProps} />;
  if (MULTILINE_FIELDS.includes(field.name)) return <TextField kind="multiline" {...fieldProps} />;
  const Input = INPUTS_BY_KIND[field.kind];
  return <Input {...fieldProps} />;
}

/** Corrects a rejected mutation of any entity and queues it again. */
export function EditRejectedSheet({ entry, title, onClose }) {
  const { t } = useTranslation('sync');
  const { syncClient } = useSession();
  const fields = listEditableFields(entry);

  async function handleSubmit(values) {
    await syncClient.retryRejected(entry.mutation.id, values);
    onClose();
  }

  const form = useForm({
    initialValues: entry.mutation.fields,
    schemas: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    onSubmit: handleSubmit,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      message={translateErrorWithField(t, entry.error)}
      submitLabel={t('saveAndRetry')}
      onClose={onClose}
    >
      {fields.map((field) => (
        <FieldInput key={field.name} field={field} {...form.getField(field.name)} />
      ))}
    </FormSheet>
  );
}
