import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { IconTile } from '#components/atoms/IconTile.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useSyncStore } from '#hooks/useSession.js';
import { useSyncStatus } from '#hooks/useSyncStatus.js';
import { isConnectionError } from '#services/api/apiErrors.js';

export function SyncSummary() {
  const { t } = useTranslation('sync');
  const { formatDayTime } = useFormatters();
  const { state, icon, tone, label } = useSyncStatus();
  const syncedAt = useSyncStore((syncState) => syncState.syncedAt);
  const error = useSyncStore((syncState) => syncState.syncError ?? syncState.uploadError);

  return (
    <Panel>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1}>
          <AppText variant="title">{label}</AppText>
          {Boolean(syncedAt) && (
            <AppText variant="small" color="textSecondary">
              {t('lastSynced', { time: formatDayTime(syncedAt) })}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText color="textSecondary">{t(`explanation.${state}`)}</AppText>
      {error && !isConnectionError(error) && <InlineMessage tone="error" message={translateError(t, error)} />}
    </Panel>
  );
}
