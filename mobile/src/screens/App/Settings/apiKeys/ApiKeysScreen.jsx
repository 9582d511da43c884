import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { FloatingButton } from '#components/molecules/FloatingButton.jsx';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { QueryPlaceholder } from '#components/molecules/QueryPlaceholder.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { useApiKeys } from '#hooks/accounts/useApiKeys.js';
import { useCopyText } from '#hooks/useCopyText.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSession } from '#hooks/useSession.js';
import { ApiKeyCard } from './ApiKeyCard.jsx';
import { NewApiKeySheet } from './NewApiKeySheet.jsx';

const compareByRevocation = (first, second) => compareStrings(first.revokedAt ?? '', second.revokedAt ?? '');

function ApiReferenceCard() {
  const { t } = useTranslation('settings');
  const copyText = useCopyText();
  const url = `${useSession().serverUrl}/api/docs`;
  return (
    <RowGroup>
      <DetailRow
        icon="book-open-page-variant-outline"
        label={t('apiKeys.reference')}
        value={url.replace(/^https?:\/\//, '')}
        accessory={
          <IconButton isTinted icon="content-copy" label={t('invitation.copy')} onPress={() => copyText(url)} />
        }
      />
    </RowGroup>
  );
}

export function ApiKeysScreen() {
  const { t } = useTranslation('settings');
  const showOverlay = useOverlay();
  const { query, createApiKey, revokeApiKey } = useApiKeys();
  const isLoaded = Boolean(query.data);
  const createAction = {
    label: t('apiKeys.new'),
    icon: 'plus',
    onPress: () => showOverlay(NewApiKeySheet, { createApiKey }),
  };
  const emptyState = (
    <EmptyState
      icon="key-outline"
      title={t('apiKeys.emptyTitle')}
      message={t('apiKeys.emptyMessage')}
      action={createAction}
    />
  );

  return (
    <Screen title={t('account:more.ApiKeys.title')}>
      <RecordList
        items={[...query.items].sort(compareByRevocation)}
        renderItem={(apiKey) => <ApiKeyCard key={apiKey.id} apiKey={apiKey} onRevoke={revokeApiKey} />}
        header={<ApiReferenceCard />}
        empty={isLoaded ? emptyState : <QueryPlaceholder query={query} />}
        footer={isLoaded && <OnlinePagesFooter query={query} offlineMessage={t('apiKeys.outdated')} />}
      />
      {query.items.length > 0 && <FloatingButton {...createAction} />}
    </Screen>
  );
}
