import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { useWarehouseCreation } from './useWarehouseCreation.js';

/** A RecordField whose picker also creates a missing warehouse. */
export function WarehouseField(fieldProps) {
  return <RecordField entity="warehouse" creation={useWarehouseCreation()} {...fieldProps} />;
}
