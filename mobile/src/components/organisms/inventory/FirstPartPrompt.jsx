import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { useCurrentUser } from '#hooks/useRows.js';
import { ImportButton } from '../ImportButton.jsx';

/** Leads the office to create or import the first part, and tells other roles who can. */
export function FirstPartPrompt({ onCreate }) {
  const { t } = useTranslation('inventory');
  const canCreate = canWrite(useCurrentUser().role, 'part', 'create');

  return (
    <EmptyState
      icon="package-variant-closed"
      title={t('parts.emptyTitle')}
      message={t(canCreate ? 'parts.emptyMessage' : 'parts.askOffice')}
      action={canCreate && { label: t('parts.createFirst'), icon: 'plus', onPress: onCreate }}
    >
      <ImportButton collection="parts" />
    </EmptyState>
  );
}
