import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '#hooks/useRows.js';
import { WarehouseSheet } from './WarehouseSheet.jsx';

/** Returns the `creation` prop of a warehouse picker; undefined for roles that may not create one. */
export function useWarehouseCreation() {
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  return canWrite(role, 'warehouse', 'create') ? { label: t('warehouses.new'), Sheet: WarehouseSheet } : undefined;
}
