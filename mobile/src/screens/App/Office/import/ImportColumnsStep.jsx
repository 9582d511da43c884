import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { hasMissingChoices, isFormatMissing, listUnmappedRequiredFields } from '#repositories/importColumns.js';
import { ImportColumnCard } from './ImportColumnCard.jsx';
import { ImportFrame } from './ImportFrame.jsx';

export function ImportColumnsStep({ importState }) {
  const { t } = useTranslation('office');
  const { summary } = importState;
  // `isAmbiguous` is the server's finding and outlasts the user's answer, so an answered column does not move.
  const columns = [
    ...summary.columns.filter((column) => column.isAmbiguous),
    ...summary.columns.filter((column) => !column.isAmbiguous),
  ];

  return (
    <ImportFrame
      importState={importState}
      primaryAction={{
        label: t('import.preview'),
        disabled: hasMissingChoices(summary),
        onPress: importState.previewImport,
      }}
    >
      {listUnmappedRequiredFields(summary).map(({ name, label }) => (
        <InlineMessage key={name} tone="warning" message={t('import.missingField', { label })} />
      ))}
      {columns.filter(isFormatMissing).map(({ header }) => (
        <InlineMessage key={header} tone="warning" message={t('import.formatRequired', { header })} />
      ))}
      <SectionHeader title={t('import.columns')} />
      {columns.map((column) => (
        <ImportColumnCard
          key={column.header}
          column={column}
          summary={summary}
          onColumnsChange={importState.setColumns}
        />
      ))}
    </ImportFrame>
  );
}
