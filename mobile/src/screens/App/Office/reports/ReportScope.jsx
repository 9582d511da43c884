import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useSyncStatus } from '#hooks/useSyncStatus.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { useParamsDescription } from './useParamsDescription.js';

/** Says what the `data` of `useReports` covers in `reportName`, and when it was fetched if it is a stored result. */
export function ReportScope({ data, reportName }) {
  const { t } = useTranslation('office');
  const { formatDayTime } = useFormatters();
  const { period, conditions } = useParamsDescription(data.result[reportName].params);
  const { isConnected } = useSyncStatus();
  const isStale = data.isStored || !isConnected;
  const scope = joinDetails(period, conditions);

  return (
    <>
      {isStale && (
        <InlineMessage
          tone="neutral"
          icon="history"
          message={t('reports.stored', { time: formatDayTime(data.fetchedAt) })}
        />
      )}
      {Boolean(scope) && <SectionHeader title={scope} />}
    </>
  );
}
