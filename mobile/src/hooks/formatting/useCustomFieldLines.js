import { useCustomFieldDefinitions } from '../forms/useCustomFieldDefinitions.js';
import { useTypedValueFormatter } from './useTypedValueFormatter.js';

/** Returns a `label: value` line for each filled custom field of `row`, for entities that have no detail screen. */
export function useCustomFieldLines(entity, row) {
  const formatTypedValue = useTypedValueFormatter();
  return useCustomFieldDefinitions(entity).flatMap(({ key, label, type }) => {
    const text = formatTypedValue(type, row.customFields[key]);
    return text ? [`${label}: ${text}`] : [];
  });
}
