import { translateErrorWithField } from '@wrenchbook/domain/errors/translateError.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { isWorkOrderRejection } from '#sync/queue/rejections.js';

/** A rejected mutation or upload: its `title`, its `error`, and the buttons that discard, edit or retry it. */
export function RejectionCard({ title, subtitle, error, onEdit, onRetry, onDiscard, children }) {
  const { t } = useTranslation('sync');
  const showOverlay = useOverlay();
  const [retry] = useAsyncAction(onRetry);
  const [discard] = useAsyncAction(async () => {
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  });

  return (
    <Panel>
      <Column>
        <AppText variant="title">{title}</AppText>
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      {children}
      <InlineMessage tone="error" message={translateErrorWithField(t, error)} />
      {isWorkOrderRejection(error) && <InlineMessage message={t('retriesByItself')} />}
      <Row isWrapping>
        <ActionButton variant="text" label={t('common:discard')} onPress={discard} />
        {onEdit && <ActionButton variant="outlined" label={t('common:edit')} onPress={onEdit} style={styles.button} />}
        <ActionButton variant="primary" label={t('retry')} onPress={retry} style={styles.button} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
