import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { StatRow } from '#components/molecules/StatRow.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { joinDetails } from '#i18n/joinDetails.js';

const FIRST_ROW_COUNT = 5;
const MORE_ROW_COUNT = 50;

function ExpandingSection({ title, items, renderItem }) {
  const { rows } = usePagedRows(items, renderItem, FIRST_ROW_COUNT, MORE_ROW_COUNT);
  return <Section title={title}>{rows}</Section>;
}

/** The counts of an import's `summary`, and its rows by cause. `stage` is planned for a preview, and done after it. */
export function ImportOutcome({ summary, stage }) {
  const { t } = useTranslation('office');
  const { formatNumber } = useFormatters();
  const { createdCount, updatedCount, unchangedCount, refusedCount, rows } = summary;
  const relatedTexts = Object.entries(summary.relatedCounts).map(([entity, count]) =>
    t(`import.related.${entity}`, { count }),
  );
  const describeRow = ({ rowNumber }) => t('import.rowNumber', { number: rowNumber });

  function renderProblem(problem, index, iconProps) {
    return (
      <ListRow key={index} leading={<Icon {...iconProps} />} title={describeRow(problem)} subtitle={problem.message} />
    );
  }

  function renderImportedRow(row) {
    const badge = (
      <Badge tone={row.action === 'created' ? 'success' : 'info'} label={t(`import.action.${row.action}`)} />
    );
    return <ListRow key={row.rowNumber} title={row.label} subtitle={describeRow(row)} trailing={badge} />;
  }

  return (
    <>
      <Panel>
        <StatRow
          stats={[
            {
              label: t(`import.${stage}.created`),
              value: formatNumber(createdCount),
              color: createdCount > 0 ? 'success' : 'text',
            },
            { label: t(`import.${stage}.updated`), value: formatNumber(updatedCount) },
            unchangedCount > 0 && { label: t('import.unchanged'), value: formatNumber(unchangedCount) },
            {
              label: t('import.refused'),
              value: formatNumber(refusedCount),
              color: refusedCount > 0 ? 'error' : 'text',
            },
          ]}
        />
        {relatedTexts.length > 0 && (
          <AppText variant="small" color="textSecondary">
            {t(`import.${stage}.related`, { list: relatedTexts.join(', ') })}
          </AppText>
        )}
      </Panel>
      <ExpandingSection
        title={t('import.errors')}
        items={summary.errors}
        renderItem={(problem, index) => renderProblem(problem, index, { name: 'alert-circle-outline', color: 'error' })}
      />
      <ExpandingSection
        title={t('import.warnings')}
        items={summary.warnings}
        renderItem={(problem, index) => renderProblem(problem, index, { name: 'alert-outline', color: 'warning' })}
      />
      <ExpandingSection
        title={joinDetails(
          t(`import.${stage}.rows`),
          rows.length < createdCount + updatedCount && t('import.firstRows', { count: rows.length }),
        )}
        items={rows}
        renderItem={renderImportedRow}
      />
    </>
  );
}
