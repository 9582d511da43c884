import { useTranslation } from 'react-i18next';
import { EmptyState } from '../molecules/EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** Shown in place of a detail screen whose row was deleted or is no longer readable. */
export function MissingRecordScreen({ entity }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`terms:entity.${entity}`)}>
      <EmptyState icon="file-hidden" title={t('notAvailable')} message={t('errors:code.not_found')} />
    </Screen>
  );
}
