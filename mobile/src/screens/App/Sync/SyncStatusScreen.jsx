import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useSession, useSyncStore } from '#hooks/useSession.js';
import { listDependentEntries } from '#sync/queue/rejections.js';
import { FailedUploadCard } from './FailedUploadCard.jsx';
import { RejectedMutationCard } from './RejectedMutationCard.jsx';
import { SyncSummary } from './SyncSummary.jsx';
import { useChangeDescriptions } from './useChangeDescriptions.js';

const MAX_LISTED_CHANGES = 30;

export function SyncStatusScreen() {
  const { t } = useTranslation('sync');
  const { describeMutation, describeUpload } = useChangeDescriptions();
  const [runSync, isSyncing] = useAsyncAction(useSession().triggerSync);
  const pendingMutations = useSyncStore((state) => state.pendingMutations);
  const rejectedMutations = useSyncStore((state) => state.rejectedMutations);
  const uploads = useSyncStore((state) => state.uploads);

  const dependentEntries = new Set(
    rejectedMutations.flatMap((entry) => listDependentEntries(entry, rejectedMutations)),
  );
  const rootEntries = rejectedMutations.filter((entry) => !dependentEntries.has(entry));
  const failedUploads = uploads.filter((upload) => upload.status === 'failed');
  const waitingUploads = uploads.filter((upload) => upload.status === 'waiting');
  const waitingRows = [
    ...pendingMutations.slice(0, MAX_LISTED_CHANGES).map(describeMutation),
    ...waitingUploads.slice(0, MAX_LISTED_CHANGES).map(describeUpload),
  ];
  const unlistedCount = pendingMutations.length + waitingUploads.length - waitingRows.length;

  return (
    <Screen
      title={t('title')}
      hasBanner={false}
      primaryAction={{ label: t('runNow'), icon: 'sync', isLoading: isSyncing, onPress: runSync }}
    >
      <ScrollContent isRefreshable>
        <SyncSummary />
        {rootEntries.length + failedUploads.length > 0 && <SectionHeader title={t('needsAttention')} />}
        {rootEntries.map((entry) => (
          <RejectedMutationCard key={entry.mutation.id} entry={entry} />
        ))}
        {failedUploads.map((upload) => (
          <FailedUploadCard key={upload.id} upload={upload} />
        ))}
        <Section title={t('waiting')}>
          {waitingRows.map(({ id, ...rowProps }) => (
            <ListRow key={id} {...rowProps} />
          ))}
          {unlistedCount > 0 && <ListRow title={t('andMore', { count: unlistedCount })} titleColor="textSecondary" />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
