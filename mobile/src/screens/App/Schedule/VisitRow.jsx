import { toCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { RowFrame } from '#components/molecules/RowFrame.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useIsPending, useRow } from '#hooks/useRows.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { getStatusColor } from '#themes/getStatusColor.js';
import { radius, spacing } from '#themes/layout.js';
import { resolveColor } from '#themes/resolveColor.js';

/** A visit of `buildTechnicianDay`. An end that lies outside `date` shows as its day instead of its time. */
export function VisitRow({ visit, date, technicianName, actions }) {
  const { t } = useTranslation('schedule');
  const { formatTime, formatShortDate } = useFormatters();
  const { colors } = useAppTheme();
  const { workOrder } = visit;
  const customer = useRow('customer', workOrder.customerId);
  const isPending = useIsPending('visit', visit.id);
  const title = getWorkOrderTitle(workOrder);
  const formatBound = (instant) =>
    toCalendarDate(new Date(instant)) === date ? formatTime(instant) : formatShortDate(instant);

  const times = (
    <View style={styles.times}>
      <AppText variant="small" weight="semibold">
        {formatBound(visit.startsAt)}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {formatBound(visit.endsAt)}
      </AppText>
    </View>
  );
  const changeButton = actions.hasChangeButton(visit) && (
    <IconButton
      icon="calendar-edit-outline"
      label={t('changeVisitOf', { title })}
      onPress={() => actions.changeVisit(visit)}
    />
  );

  return (
    <RowFrame
      leading={times}
      trailing={isPending && <Icon name="cloud-upload-outline" size={16} />}
      accessory={changeButton && <View style={styles.button}>{changeButton}</View>}
      onPress={() => actions.openVisit(visit)}
    >
      <View style={styles.texts}>
        <View style={[styles.stripe, { backgroundColor: resolveColor(colors, getStatusColor(workOrder.status)) }]} />
        <AppText weight="medium" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary" numberOfLines={2}>
          {joinDetails(technicianName, customer?.name, t(`terms:value.${workOrder.status}`))}
        </AppText>
        {visit.hasOverlap && (
          <AppText variant="label" color="error">
            {t('overlaps')}
          </AppText>
        )}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 60 },
  texts: { paddingLeft: spacing.lg },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, borderRadius: radius.pill },
  button: { marginHorizontal: -spacing.sm },
});
