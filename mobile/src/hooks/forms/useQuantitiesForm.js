import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { parseDecimal } from '@wrenchbook/domain/values/decimals.js';
import { useForm } from './useForm.js';

const QUANTITY_SCHEMA = types.positiveQuantity.required();

function listEnteredIds(quantities) {
  const isBlankOrZero = (text) => text.trim() === '' || parseDecimal(text)?.eq(0);
  return Object.keys(quantities).filter((id) => !isBlankOrZero(quantities[id]));
}

/**
 * A form with one quantity per row id. A row at zero is left out; when all rows are, each gets an error.
 *
 * - `getRowSchemas(id)`: the schemas, by path, of the other fields of an entered row.
 * - `onSubmit(rows, values)`: receives the entered rows as `[{ id, quantity }]`, with normalized quantities.
 */
export function useQuantitiesForm({ initialQuantities = {}, getRowSchemas, onSubmit }) {
  function getSchemas({ quantities }) {
    const enteredIds = listEnteredIds(quantities);
    const schemas = {};
    for (const id of enteredIds.length > 0 ? enteredIds : Object.keys(quantities)) {
      Object.assign(schemas, { [`quantities.${id}`]: QUANTITY_SCHEMA }, getRowSchemas?.(id));
    }
    return schemas;
  }

  function handleSubmit(values) {
    const { quantities } = values;
    const rows = listEnteredIds(quantities).map((id) => ({ id, quantity: QUANTITY_SCHEMA.cast(quantities[id]) }));
    return onSubmit(rows, values);
  }

  const form = useForm({
    initialValues: { quantities: initialQuantities },
    schemas: getSchemas,
    onSubmit: handleSubmit,
  });
  return {
    ...form,
    enteredIds: listEnteredIds(form.values.quantities),
    getQuantityField: (id) => form.getField(`quantities.${id}`),
  };
}
