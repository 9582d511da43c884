import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { InlineMessage } from './InlineMessage.jsx';
import { Skeleton } from './Skeleton.jsx';

/** Ends a list whose older rows come from `useOnlinePages`. `offlineMessage` says what needs a connection. */
export function OnlinePagesFooter({ query, offlineMessage }) {
  const { t } = useTranslation();
  if (query.isLoading) return <Skeleton count={1} />;
  if (query.isError) {
    const action = { label: t('retry'), onPress: query.refetch };
    return <InlineMessage tone="neutral" icon="cloud-off-outline" message={offlineMessage} action={action} />;
  }
  if (!query.hasNextPage) return null;
  return (
    <ActionButton
      variant="outlined"
      label={t('showMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
