import { sortByStart } from '@wrenchbook/domain/visits/availability.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '#components/atoms/AppText.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { sizes, spacing } from '#themes/layout.js';
import { VisitRow } from './VisitRow.jsx';

function FreeIntervalRow({ day, interval, onPress }) {
  const { t } = useTranslation('schedule');
  const { formatAvailability } = useScheduleFormatters();
  const availability = day.visits.length > 0 ? formatAvailability(day, interval) : t('firstVisit');

  return (
    <Touchable
      aria-label={t('bookInterval', { name: day.technician.name, availability })}
      onPress={onPress}
      style={styles.freeRow}
    >
      <AppText variant="small" color="textSecondary" style={styles.freeText}>
        {availability}
      </AppText>
      <AppText variant="small" weight="semibold" color="primary">
        {t('book')}
      </AppText>
    </Touchable>
  );
}

/** The visits of one technician's `day` and, for those who may book, the free time between them. */
export function DayAgenda({ day, date, actions }) {
  const { technician, visits, freeIntervals } = day;

  return sortByStart(actions.canBook ? [...visits, ...freeIntervals] : visits).map((item) => (
    <Fragment key={item.id ?? item.startsAt}>
      <Divider bold />
      {item.workOrder ? (
        <VisitRow visit={item} date={date} actions={actions} />
      ) : (
        <FreeIntervalRow day={day} interval={item} onPress={() => actions.bookInterval(technician, item)} />
      )}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  freeRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  freeText: { flex: 1 },
});
