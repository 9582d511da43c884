import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { BarReport } from './BarReport.jsx';
import { OpenOrdersReport } from './OpenOrdersReport.jsx';
import { ReportFrame } from './ReportFrame.jsx';
import { getReportPath, useReports } from './useReports.js';

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { reportName, initialFilter } = route.params;
  const [filter, setFilter] = useState(initialFilter);
  const query = useReports(filter);
  const params = query.data?.result[reportName].params;
  const title = t(`reports.name.${reportName}`);
  const path = getReportPath(reportName);
  const Report = reportName === 'open-orders' ? OpenOrdersReport : BarReport;

  const csvOptions = params && [
    {
      icon: 'sigma',
      label: t('reports.exportTotals'),
      hint: t('reports.exportTotalsHint'),
      csv: { path, params, name: title },
    },
    {
      icon: 'table',
      label: t('reports.exportDetails'),
      hint: t('reports.exportDetailsHint'),
      csv: { path: `${path}/details`, params, name: `${title} - ${t('reports.exportDetails')}` },
    },
  ];

  function handleOpenDetails(detailParams) {
    navigation.navigate('ReportDetails', { reportName, reportParams: { ...params, ...detailParams } });
  }

  return (
    <ReportFrame
      title={title}
      reportName={reportName}
      filter={filter}
      onFilterChange={setFilter}
      csvOptions={csvOptions}
    >
      {query.data ? (
        <Report reportName={reportName} data={query.data} onOpenDetails={handleOpenDetails} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </ReportFrame>
  );
}
