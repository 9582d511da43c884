import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { IconTile } from '#components/atoms/IconTile.jsx';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { LoadingIndicator } from '#components/atoms/LoadingIndicator.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { joinDetails } from '#i18n/joinDetails.js';

export function ApiKeyCard({ apiKey: { id, label, keyPrefix, isReadOnly, lastUsedAt, revokedAt }, onRevoke }) {
  const { t } = useTranslation('settings');
  const { formatDayTime, formatShortDate } = useFormatters();
  const showOverlay = useOverlay();
  const [revokeKey, isRevoking] = useAsyncAction(onRevoke);
  const usageText = lastUsedAt ? t('apiKeys.lastUsed', { time: formatDayTime(lastUsedAt) }) : t('apiKeys.neverUsed');

  async function handleRevoke() {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('apiKeys.revokeTitle', { label }),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.confirmRevoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeKey(id);
  }

  function getBadgeProps() {
    if (revokedAt) return { label: t('apiKeys.revokedOn', { date: formatShortDate(revokedAt) }) };
    if (isReadOnly) return { tone: 'info', icon: 'eye-outline', label: t('apiKeys.readOnly') };
    return { tone: 'warning', icon: 'pencil-outline', label: t('apiKeys.readWrite') };
  }

  return (
    <Panel>
      <Row gap="md">
        <IconTile icon="key-outline" tone={revokedAt ? 'neutral' : undefined} />
        <Column flex={1}>
          <AppText weight="medium">{label}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinDetails(`${keyPrefix}…`, usageText)}
          </AppText>
        </Column>
      </Row>
      <Row isWrapping style={styles.footer}>
        <Badge {...getBadgeProps()} />
        {isRevoking && <LoadingIndicator />}
        {!isRevoking && !revokedAt && (
          <LinkButton
            label={t('apiKeys.revoke')}
            aria-label={t('apiKeys.revokeNamed', { label })}
            color="error"
            onPress={handleRevoke}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ footer: { justifyContent: 'space-between' } });
