import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { ImportFrame } from './ImportFrame.jsx';
import { ImportOutcome } from './ImportOutcome.jsx';

export function ImportResultStep({ importState }) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { summary, file } = importState;
  const hasRefusedRows = summary.refusedCount > 0;

  return (
    <ImportFrame
      importState={importState}
      primaryAction={{ label: t('common:done'), onPress: navigation.goBack }}
      secondaryAction={{ label: t('import.another'), onPress: importState.restartImport }}
    >
      <RowGroup>
        <ListRow
          icon={hasRefusedRows ? 'alert-outline' : 'check-circle-outline'}
          tone={hasRefusedRows ? 'warning' : 'success'}
          title={t('import.finished', { count: summary.createdCount + summary.updatedCount })}
          subtitle={hasRefusedRows ? t('import.fixAndRepeat') : file.fileName}
        />
      </RowGroup>
      <ImportOutcome summary={summary} stage="done" />
    </ImportFrame>
  );
}
