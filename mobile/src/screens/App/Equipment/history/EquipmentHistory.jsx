import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { HistoryRow } from './HistoryRow.jsx';

/** Takes the result of `useEquipmentHistory`. */
export function EquipmentHistory({ entries, olderPages }) {
  const { t } = useTranslation('equipment');
  const { rows, isComplete } = usePagedRows(entries, (entry) => <HistoryRow key={entry.id} entry={entry} />);

  if (entries.length === 0 && olderPages.isSuccess) {
    return (
      <Panel>
        <AppText color="textSecondary">{t('history.empty')}</AppText>
      </Panel>
    );
  }
  return (
    <>
      <RowGroup>{rows}</RowGroup>
      {isComplete && <OnlinePagesFooter query={olderPages} offlineMessage={t('history.needsConnection')} />}
    </>
  );
}
