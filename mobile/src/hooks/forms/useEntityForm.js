import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { createId } from '@wrenchbook/domain/values/ids.js';
import { useRef, useState } from 'react';
import { useCurrentUser } from '../useRows.js';
import { useSession } from '../useSession.js';
import { useToast } from '../useToast.js';
import { buildCustomFieldSchemas } from './buildCustomFieldSchemas.js';
import { useCustomFieldDefinitions } from './useCustomFieldDefinitions.js';
import { useForm } from './useForm.js';

/**
 * A form that creates a row of `entity`, or edits `row`, with the entity's own schemas and custom fields.
 *
 * - `fieldNames`: the fields to edit. Those that the role may not write are left out; ask with `form.hasField`.
 * - `initialValues`: values that replace the row's or the entity's defaults.
 * - `getRequiredFields(values)`: the fields that this form requires although the entity does not.
 * - `extendSave(mutation, values)`: returns all mutations of the save, which is stored whole or not at all.
 * - `onSaved(rowId)`: called once the save is on the phone.
 */
export function useEntityForm({
  entity,
  row,
  fieldNames,
  initialValues,
  getRequiredFields = () => [],
  extendSave,
  onSaved,
}) {
  const { syncClient } = useSession();
  const { role } = useCurrentUser();
  const { showLateWorkError } = useToast();
  // The edit is based on the row as the user first saw it, so only the fields that the user changed are written.
  const [baseRow] = useState(row);
  const [rowId] = useState(() => row?.id ?? createId());
  const isSavedRef = useRef(false);

  const definition = getEntityDefinition(entity);
  const names = [...fieldNames, 'customFields'].filter((name) =>
    canWrite(role, entity, baseRow ? 'update' : 'create', name),
  );
  const mapNames = (getValue) => Object.fromEntries(names.map((name) => [name, getValue(name)]));
  const customFieldDefinitions = useCustomFieldDefinitions(names.includes('customFields') ? entity : null);
  const [startValues] = useState(() => ({ ...definition.defaults, ...baseRow, ...initialValues }));

  function getSchemas(values) {
    const requiredNames = getRequiredFields(values);
    const getSchema = (name) =>
      requiredNames.includes(name) ? definition.fields[name].required() : definition.fields[name];
    return { ...mapNames(getSchema), ...buildCustomFieldSchemas(customFieldDefinitions, baseRow?.customFields) };
  }

  async function handleSubmit(values) {
    if (isSavedRef.current) return;
    const fields = mapNames((name) => values[name]);
    const mutation = baseRow ? buildUpdate(entity, baseRow, fields) : buildCreate(entity, fields, rowId);
    const { isLate } = await syncClient.save(extendSave?.(mutation, values) ?? [mutation]);
    isSavedRef.current = true;
    await onSaved?.(rowId);
    // This comes last, so that it replaces any confirmation that `onSaved` shows.
    if (isLate) showLateWorkError();
  }

  const form = useForm({ initialValues: startValues, schemas: getSchemas, onSubmit: handleSubmit });
  return { ...form, rowId, customFieldDefinitions, hasField: (name) => names.includes(name) };
}
