import { useTranslation } from 'react-i18next';
import { Screen } from '#components/organisms/Screen.jsx';
import { UnscheduledList } from './UnscheduledList.jsx';
import { useVisitActions } from './useVisitActions.js';

export function UnscheduledScreen({ navigation, route }) {
  const { t } = useTranslation('schedule');
  const { bookVisit } = useVisitActions(route.params.date, (workOrderId) =>
    navigation.navigate('WorkOrder', { workOrderId }),
  );

  return (
    <Screen title={t('unscheduled.title')}>
      <UnscheduledList onBook={bookVisit} />
    </Screen>
  );
}
