import { STATUS_TONES } from '@wrenchbook/domain/branding/colorTokens.js';
import { clipInterval, getDurationMs, partitionByOverlap } from '@wrenchbook/domain/visits/availability.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Touchable } from '#components/atoms/Touchable.jsx';
import { useScheduleFormatters } from '#hooks/formatting/useScheduleFormatters.js';
import { useRow } from '#hooks/useRows.js';
import { useAppTheme, useStyles } from '#hooks/useTheme.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { radius, spacing } from '#themes/layout.js';
import { AvailabilityLabel } from './AvailabilityLabel.jsx';

export const NAME_COLUMN_WIDTH = 132;
const BLOCK_HEIGHT = 66;
const MAX_BLOCK_FONT_SCALE = 1.2;

/** Returns the position of `interval` on a track that spans `timeline`. */
function getBlockPosition(interval, timeline, partitionIndex = 0) {
  const visibleInterval = clipInterval(interval, timeline);
  const toPercent = (part) => `${(100 * getDurationMs(part)) / getDurationMs(timeline)}%`;
  return {
    top: partitionIndex * BLOCK_HEIGHT,
    left: toPercent({ startsAt: timeline.startsAt, endsAt: visibleInterval.startsAt }),
    width: toPercent(visibleInterval),
  };
}

function VisitBlock({ visit, position, onPress }) {
  const { t } = useTranslation('schedule');
  const { formatInterval } = useScheduleFormatters();
  const { colors } = useAppTheme();
  const styles = useStyles(buildStyles);
  const { status, customerId } = visit.workOrder;
  const title = getWorkOrderTitle(visit.workOrder);
  const details = joinDetails(useRow('customer', customerId)?.name, t(`terms:value.${status}`));
  const tone = STATUS_TONES[status];

  return (
    <Touchable
      aria-label={joinDetails(formatInterval(visit), title, details, visit.hasOverlap && t('overlaps'))}
      onPress={onPress}
      style={[styles.touchTarget, position]}
    >
      <View
        style={[styles.block, { backgroundColor: colors.tones[tone].fill }, visit.hasOverlap && styles.overlapping]}
      >
        <AppText variant="caption" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={MAX_BLOCK_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_BLOCK_FONT_SCALE}>
          {details}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One technician's visits and free time along `timeline`. Overlapping visits lie below each other. */
export function TimelineRow({ day, timeline, actions }) {
  const { t } = useTranslation('schedule');
  const { formatAvailability } = useScheduleFormatters();
  const styles = useStyles(buildStyles);
  const { technician } = day;
  const partitions = partitionByOverlap(day.visits);

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <AppText weight="medium" numberOfLines={2}>
          {technician.name}
        </AppText>
        <AvailabilityLabel day={day} />
      </View>
      <Column flex={1} style={{ height: Math.max(1, partitions.length) * BLOCK_HEIGHT }}>
        {day.freeIntervals.map((interval) => (
          <Touchable
            key={interval.startsAt}
            aria-label={t('bookInterval', { name: technician.name, availability: formatAvailability(day, interval) })}
            onPress={() => actions.bookInterval(technician, interval)}
            style={[styles.touchTarget, getBlockPosition(interval, timeline)]}
          >
            <View style={[styles.block, styles.free]}>
              <Icon name="plus" size={18} color="outline" />
            </View>
          </Touchable>
        ))}
        {partitions.flatMap((visits, index) =>
          visits.map((visit) => (
            <VisitBlock
              key={visit.id}
              visit={visit}
              position={getBlockPosition(visit, timeline, index)}
              onPress={() => actions.openVisit(visit)}
            />
          )),
        )}
      </Column>
    </View>
  );
}

const buildStyles = (colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  name: { width: NAME_COLUMN_WIDTH, alignItems: 'flex-start', paddingRight: spacing.sm },
  touchTarget: { position: 'absolute', height: BLOCK_HEIGHT, paddingVertical: spacing.xs, paddingRight: 2 },
  block: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  overlapping: { borderWidth: 1, borderColor: colors.tones.error.text },
  free: {
    alignItems: 'center',
    paddingLeft: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.outline}99`,
  },
});
