import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { DEFAULT_REPORT_FILTER } from '#repositories/office/reportFilters.js';
import { ReportFrame } from './ReportFrame.jsx';
import { ReportsOverview } from './ReportsOverview.jsx';
import { getReportPath, REPORT_NAMES, useReports } from './useReports.js';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('office');
  const [filter, setFilter] = useState(DEFAULT_REPORT_FILTER);
  const query = useReports(filter);

  function buildCsvOption(reportName) {
    const label = t(`reports.name.${reportName}`);
    const { params } = query.data.result[reportName];
    return { icon: 'file-delimited-outline', label, csv: { path: getReportPath(reportName), params, name: label } };
  }

  return (
    <ReportFrame
      title={t('reports.title')}
      filter={filter}
      onFilterChange={setFilter}
      csvOptions={query.data && REPORT_NAMES.map(buildCsvOption)}
    >
      <ScrollContent isRefreshable>
        {query.data ? (
          <ReportsOverview
            data={query.data}
            onOpenReport={(reportName) => navigation.navigate('Report', { reportName, initialFilter: filter })}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    </ReportFrame>
  );
}
