import { normalizeSearchText } from '@wrenchbook/domain/values/text.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { PickerSheet } from '#components/organisms/PickerSheet.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';
import {
  hasMissingChoices,
  isFormatMissing,
  listUnmappedRequiredFields,
  setColumnField,
} from '#repositories/office/importColumns.js';
import { ImportColumnCard } from './ImportColumnCard.jsx';
import { ImportFrame } from './ImportFrame.jsx';

function buildColumnOption({ header, sampleValues }) {
  return {
    value: header,
    title: header,
    subtitle: joinDetails(...sampleValues),
    searchText: normalizeSearchText(header),
  };
}

export function ImportColumnsStep({ importState }) {
  const { t } = useTranslation('office');
  const showOverlay = useOverlay();
  const { summary } = importState;
  // `isAmbiguous` is the server's finding and outlasts the user's answer, so an answered column does not move.
  const columns = [
    ...summary.columns.filter((column) => column.isAmbiguous),
    ...summary.columns.filter((column) => !column.isAmbiguous),
  ];

  async function chooseColumn(fieldName, title) {
    const header = await showOverlay(PickerSheet, { title, options: summary.columns.map(buildColumnOption) });
    if (header) importState.setColumns(setColumnField(summary.columns, header, fieldName));
  }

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
        <InlineMessage
          key={name}
          tone="warning"
          message={t('import.missingField', { label })}
          action={{ label: t('import.chooseColumn'), onPress: () => chooseColumn(name, label) }}
        />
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
