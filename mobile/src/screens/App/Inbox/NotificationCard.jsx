import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { IconTile } from '#components/atoms/IconTile.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';

const TILES = {
  conflict: { icon: 'call-merge', tone: 'warning' },
  overwritten: { icon: 'call-merge', tone: 'warning' },
  work_rejected: { icon: 'cloud-alert-outline', tone: 'error' },
  portal_request: { icon: 'inbox-arrow-down-outline', tone: 'new' },
  portal_note: { icon: 'note-text-outline', tone: 'new' },
  visit_booked: { icon: 'calendar-plus-outline' },
  visit_moved: { icon: 'calendar-edit-outline' },
  visit_removed: { icon: 'calendar-remove-outline' },
  wo_assigned: { icon: 'clipboard-account-outline', tone: 'info' },
  wo_completed: { icon: 'clipboard-check-outline', tone: 'success' },
  warranty_ending: { icon: 'shield-alert-outline', tone: 'warning' },
  contract_ending: { icon: 'file-sign', tone: 'warning' },
  hours_bank_overdrawn: { icon: 'timer-sand-empty', tone: 'error' },
};

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation('inbox');
  const styles = useStyles(buildStyles);
  const { formatDayTime } = useFormatters();
  const { kind, title, body, read, createdAt } = notification;

  return (
    <Panel onPress={onPress} style={styles.card}>
      <IconTile icon="bell-outline" {...TILES[kind]} />
      <Column gap="xs" flex={1}>
        <AppText weight={read ? 'regular' : 'semibold'}>{title}</AppText>
        {Boolean(body) && (
          <AppText variant="small" color={read ? 'textSecondary' : 'text'}>
            {body}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {formatDayTime(createdAt)}
        </AppText>
      </Column>
      {!read && <View role="img" aria-label={t('unreadMark')} style={styles.unreadMark} />}
    </Panel>
  );
}

const buildStyles = (colors) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  unreadMark: { width: 10, height: 10, marginTop: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
});
