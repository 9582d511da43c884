import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../molecules/ErrorState.jsx';
import { Skeleton } from '../../molecules/Skeleton.jsx';
import { MissingRecordScreen } from '../MissingRecordScreen.jsx';
import { Screen } from '../Screen.jsx';
import { ScrollContent } from '../ScrollContent.jsx';

/** Stands in for a work order that `useWorkOrder` is fetching, or could not fetch. */
export function WorkOrderLoadingScreen({ error, onRetry }) {
  const { t } = useTranslation('terms');
  if (error?.code === 'not_found') return <MissingRecordScreen entity="workOrder" />;
  return (
    <Screen title={t('entity.workOrder')}>
      <ScrollContent>{error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />}</ScrollContent>
    </Screen>
  );
}
