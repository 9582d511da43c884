import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { ImportFrame } from './ImportFrame.jsx';
import { ImportOutcome } from './ImportOutcome.jsx';

export function ImportPreviewStep({ importState }) {
  const { t } = useTranslation('office');
  const { summary } = importState;
  const columnCount = summary.columns.length;
  const skippedHeaders = summary.columns.filter((column) => !column.field).map((column) => column.header);
  const count = summary.createdCount + summary.updatedCount;

  return (
    <ImportFrame
      importState={importState}
      primaryAction={{ label: t('import.run', { count }), disabled: count === 0, onPress: importState.runImport }}
    >
      <RowGroup>
        <ListRow
          icon="table-edit"
          title={t('import.matchedCount', { matchedCount: columnCount - skippedHeaders.length, columnCount })}
          onPress={importState.editColumns}
        >
          {skippedHeaders.length > 0 && (
            <AppText variant="small" color="warning" numberOfLines={2}>
              {t('import.skippedColumns', { headers: skippedHeaders.join(', ') })}
            </AppText>
          )}
        </ListRow>
      </RowGroup>
      <ImportOutcome summary={summary} stage="planned" />
    </ImportFrame>
  );
}
