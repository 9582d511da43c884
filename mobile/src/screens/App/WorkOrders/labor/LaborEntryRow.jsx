import { hasOverlap, sumLabor } from '@wrenchbook/domain/labor/laborHours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Avatar } from '#components/atoms/Avatar.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { LaborEntrySheet } from '#components/organisms/labor/LaborEntrySheet.jsx';
import { useCustomFieldLines } from '#hooks/formatting/useCustomFieldLines.js';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { isOwnerOrOffice } from '#repositories/users.js';

/** `currency` is null for roles that may not see rates. */
export function LaborEntryRow({ entry, currency, canEdit }) {
  const { t } = useTranslation('labor');
  const { formatDayTimeRange, formatHours, formatInstant, formatMoney } = useFormatters();
  const user = useCurrentUser();
  const showOverlay = useOverlay();
  const technician = useRow('user', entry.technicianId);
  const customFieldLines = useCustomFieldLines('laborEntry', entry);
  const isOverlapping = hasOverlap(entry, useRows('laborEntry', { technicianId: entry.technicianId }));
  const { startedAt, endedAt, workedHours, billableHours } = entry;
  const isEditable = canEdit && isOwnerOrOffice(user, entry.technicianId);
  const timeText = endedAt
    ? formatDayTimeRange(startedAt, endedAt)
    : t('startedAt', { time: formatInstant(startedAt) });
  const amountText =
    currency &&
    endedAt &&
    entry.rate &&
    t('amountAtRate', {
      amount: formatMoney(sumLabor([entry]).amount, currency),
      rate: formatMoney(entry.rate, currency),
    });

  const hours = (
    <Column style={styles.hours}>
      <AppText weight="semibold">{formatHours(workedHours)}</AppText>
      {billableHours !== workedHours && (
        <AppText variant="small" color="textSecondary">
          {t('bill', { hours: formatHours(billableHours) })}
        </AppText>
      )}
    </Column>
  );

  return (
    <ListRow
      leading={technician && <Avatar name={technician.name} />}
      title={entry.description ?? technician?.name}
      titleLines={entry.description ? undefined : 2}
      subtitle={[timeText, amountText, ...customFieldLines].filter(Boolean).join('\n')}
      trailing={endedAt ? hours : <Badge tone="warning" icon="timer-outline" label={t('running')} />}
      onPress={
        isEditable ? () => showOverlay(LaborEntrySheet, { mode: endedAt ? 'edit' : 'forgotten', entry }) : undefined
      }
    >
      {isOverlapping && <Badge tone="warning" icon="alert-outline" label={t('overlaps')} style={styles.overlapBadge} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  hours: { alignItems: 'flex-end' },
  overlapBadge: { alignSelf: 'flex-start', marginTop: 4 },
});
