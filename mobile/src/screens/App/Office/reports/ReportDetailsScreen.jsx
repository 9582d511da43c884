import { useTranslation } from 'react-i18next';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { joinDetails } from '#i18n/joinDetails.js';
import { useReportPages } from '../useReportPages.js';
import { useShareCsv } from '../useShareCsv.js';
import { EmptyReport } from './EmptyReport.jsx';
import { ReportDetailCard } from './ReportDetailCard.jsx';
import { useParamsDescription } from './useParamsDescription.js';
import { getReportPath } from './useReports.js';

/** The rows behind one figure of a report. Each opens its work order. */
export function ReportDetailsScreen({ navigation, route }) {
  const { t } = useTranslation('office');
  const { reportName, reportParams } = route.params;
  const path = `${getReportPath(reportName)}/details`;
  const query = useReportPages(path, reportParams);
  const { period, conditions } = useParamsDescription(reportParams);
  const [shareCsv, isSharing] = useShareCsv();
  const reportTitle = t(`reports.name.${reportName}`);

  const exportAction = {
    label: t('exportCsv'),
    icon: 'tray-arrow-down',
    disabled: query.rows.length === 0,
    isLoading: isSharing,
    onPress: () => shareCsv({ path, params: reportParams, name: `${reportTitle} - ${conditions}` }),
  };

  return (
    <Screen title={conditions} subtitle={joinDetails(period, reportTitle)} secondaryAction={exportAction}>
      <RecordList
        items={query.rows}
        renderItem={(row) => (
          <ReportDetailCard
            reportName={reportName}
            row={row}
            onPress={() => navigation.navigate('WorkOrder', { workOrderId: row.workOrderId })}
          />
        )}
        empty={query.data ? <EmptyReport /> : <QueryPlaceholder query={query} />}
        footer={query.data && <OnlinePagesFooter query={query} offlineMessage={t('moreNeedConnection')} />}
      />
    </Screen>
  );
}
