import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { AppBar } from '#components/molecules/AppBar.jsx';
import { ErrorState } from '#components/molecules/ErrorState.jsx';
import { Skeleton } from '#components/molecules/Skeleton.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSession, useSyncStore } from '#hooks/useSession.js';
import { SignOutSheet } from '../Account/SignOutSheet.jsx';

/** Shown after sign-in, until the first pull has brought the company's rows. */
export function FirstSyncScreen() {
  const { t } = useTranslation('sync');
  const showOverlay = useOverlay();
  const syncError = useSyncStore((state) => state.syncError);
  const [retry, isRetrying] = useAsyncAction(useSession().triggerSync);
  const hasFailed = Boolean(syncError) && !isRetrying;

  return (
    <Column flex={1}>
      <AppBar title={t('common:appName')} subtitle={hasFailed ? undefined : t('firstSync')} />
      <ScrollContent>
        {hasFailed ? (
          <ErrorState error={syncError} onRetry={retry}>
            <ActionButton
              variant="text"
              label={t('account:signOut.action')}
              onPress={() => showOverlay(SignOutSheet)}
            />
          </ErrorState>
        ) : (
          <Skeleton count={5} />
        )}
      </ScrollContent>
    </Column>
  );
}
