import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { useCurrentUser } from '#hooks/useRows.js';

/** Leads the office to create the first warehouse, and tells other roles what to do without one. */
export function FirstWarehousePrompt({ onCreate }) {
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const audience = isOffice(role) ? 'office' : role;

  return (
    <EmptyState
      icon="warehouse"
      title={t(`warehouses.empty.${audience}.title`)}
      message={t(`warehouses.empty.${audience}.message`)}
      action={isOffice(role) && { label: t('warehouses.createFirst'), icon: 'plus', onPress: onCreate }}
    />
  );
}
