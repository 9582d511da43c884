import { listActiveDefinitions } from '@wrenchbook/domain/customFields/customFieldValues.js';
import { useMemo } from 'react';
import { useRows } from '../useRows.js';

/** Returns the custom fields that `entity` shows, in their order. */
export function useCustomFieldDefinitions(entity) {
  const definitions = useRows('customFieldDef', { entity });
  return useMemo(() => listActiveDefinitions(definitions), [definitions]);
}
