import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { GroupedList } from '#components/organisms/GroupedList.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useOnlinePages } from '#hooks/online/useOnlineQuery.js';
import { useRefetchWhenSynced } from '#hooks/online/useRefetchWhenSynced.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { sortNewestFirst } from '#repositories/ordering.js';
import { MovementRow } from './MovementRow.jsx';

/** The stock changes of `partId`: those still on this phone, then the server's, newest first. */
export function StockHistoryScreen({ route }) {
  const { partId } = route.params;
  const { t } = useTranslation('inventory');
  const part = useRow('part', partId);
  const localMovements = useRows('stockMovement', { partId });
  const pages = useOnlinePages('/api/v1/stock-movements', { partId });
  useRefetchWhenSynced(pages.refetch);

  if (!part) return <MissingRecordScreen entity="part" />;

  const unsentMovements = localMovements.filter(({ id }) => !pages.items.some((movement) => movement.id === id));
  const sections = [
    { id: 'unsent', entries: sortNewestFirst(unsentMovements) },
    { id: 'recorded', entries: pages.items },
  ];

  return (
    <Screen title={t('history.title')} subtitle={part.name}>
      <GroupedList
        sections={sections}
        getSectionTitle={(id) => unsentMovements.length > 0 && t(`history.${id}`)}
        renderEntry={(movement) => <MovementRow movement={movement} part={part} />}
        empty={
          pages.isSuccess && <EmptyState icon="history" title={t('history.emptyTitle')} message={t('parts.noStock')} />
        }
        footer={<OnlinePagesFooter query={pages} offlineMessage={t('history.needsConnection')} />}
      />
    </Screen>
  );
}
