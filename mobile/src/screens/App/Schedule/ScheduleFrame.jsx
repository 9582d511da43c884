import { useTranslation } from 'react-i18next';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { TabScreen } from '#components/organisms/TabScreen.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { WeekStrip } from './WeekStrip.jsx';

/** The toolbar with the week of `dateProps` (`{ date, today, onChange }`), and the button that books a visit. */
export function ScheduleFrame({ dateProps, visits, actions, children }) {
  const { t } = useTranslation('schedule');
  const { formatLongDay } = useScheduleFormatters();

  return (
    <TabScreen title={formatLongDay(dateProps.date)} toolbarContent={<WeekStrip visits={visits} {...dateProps} />}>
      {children}
      {actions.canBook && <FloatingButton label={t('bookVisit')} onPress={actions.bookVisit} />}
    </TabScreen>
  );
}
