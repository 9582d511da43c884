import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '#hooks/useRows.js';
import { useAppTheme } from '#hooks/useTheme.js';
import { getStatusColor } from '#themes/getStatusColor.js';
import { spacing } from '#themes/layout.js';
import { resolveColor } from '#themes/resolveColor.js';
import { AppText } from '../../atoms/AppText.jsx';
import { Icon } from '../../atoms/Icon.jsx';
import { Panel } from '../../atoms/Panel.jsx';
import { Row } from '../../atoms/Row.jsx';
import { StatusBadge } from '../../atoms/StatusBadge.jsx';
import { AssigneeAvatars } from './AssigneeAvatars.jsx';

/** The look of a work order in a list. `subtitle` says where it is and `footnote` when; `trailing` replaces the avatars. */
export function StripedCard({
  workOrder,
  subtitle,
  footnote,
  footnoteColor = 'textSecondary',
  trailing,
  ...panelProps
}) {
  const { t } = useTranslation('workOrders');
  const { colors } = useAppTheme();
  const isPending = useIsPending('workOrder', workOrder.id);

  return (
    <Panel style={styles.card} {...panelProps}>
      <View style={[styles.stripe, { backgroundColor: resolveColor(colors, getStatusColor(workOrder.status)) }]} />
      <Row>
        <Row isWrapping gap="xs" style={styles.grow}>
          <AppText variant="label" color="textSecondary" style={styles.number}>
            {workOrder.number ?? t('pendingNumber')}
          </AppText>
          {isPending && <Icon name="cloud-upload-outline" size={16} />}
          {workOrder.priority === 'high' && (
            <Row gap="xs">
              <Icon name="flag" size={16} color="error" />
              <AppText variant="label" color="error">
                {t('terms:value.high')}
              </AppText>
            </Row>
          )}
        </Row>
        <StatusBadge status={workOrder.status} />
      </Row>
      <AppText variant="title" numberOfLines={2}>
        {getWorkOrderTitle(workOrder)}
      </AppText>
      {Boolean(subtitle) && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </AppText>
      )}
      <Row style={styles.footer}>
        <Icon name="clock-outline" size={16} color={footnoteColor} />
        <AppText variant="small" color={footnoteColor} numberOfLines={2} style={styles.grow}>
          {footnote}
        </AppText>
        {trailing || <AssigneeAvatars userIds={workOrder.assigneeIds} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, paddingTop: spacing.md, paddingBottom: 10, paddingLeft: 18, paddingRight: 14 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  grow: { flex: 1 },
  number: { marginRight: spacing.xs },
  subtitle: { fontSize: 14, lineHeight: 20 },
  footer: { minHeight: 26, marginTop: spacing.xs },
});
