import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { ConfirmSheet } from '#components/organisms/ConfirmSheet.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useCopyText } from '#hooks/useCopyText.js';
import { useOverlay } from '#hooks/useOverlay.js';

/** Shows `secret`, which is stored nowhere on the phone, and asks before closing unless it was copied. */
export function ApiKeySecretSheet({ secret, onClose }) {
  const { t } = useTranslation('settings');
  const showOverlay = useOverlay();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState(false);

  async function handleCopy() {
    setIsCopied(true);
    await copyText(secret);
  }

  async function handleDismiss() {
    const texts = {
      title: t('apiKeys.notCopiedTitle'),
      message: t('apiKeys.shownOnce'),
      confirmLabel: t('apiKeys.closeAnyway'),
    };
    if (isCopied || (await showOverlay(ConfirmSheet, { ...texts, isDestructive: true }))) onClose();
  }

  return (
    <Sheet
      title={t('apiKeys.secretTitle')}
      message={t('apiKeys.shownOnce')}
      primaryAction={{ icon: 'content-copy', label: t('apiKeys.copy'), onPress: handleCopy }}
      secondaryAction={{ label: t('common:done'), onPress: handleDismiss }}
      canSwipeDown={isCopied}
      onDismiss={handleDismiss}
    >
      <Panel isSelected>
        <AppText weight="medium" selectable>
          {secret}
        </AppText>
      </Panel>
      <InlineMessage tone="warning" message={t('apiKeys.secretWarning')} />
    </Sheet>
  );
}
