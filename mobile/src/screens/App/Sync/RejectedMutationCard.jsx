import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useSession, useSyncStore } from '#hooks/useSession.js';
import { listDependentEntries } from '#sync/queue/rejections.js';
import { EditRejectedSheet, listEditableFields } from './EditRejectedSheet.jsx';
import { RejectionCard } from './RejectionCard.jsx';
import { useChangeDescriptions } from './useChangeDescriptions.js';

function ValueList({ values }) {
  return values.map(({ label, text }) => (
    <AppText key={label} selectable>
      <AppText color="textSecondary">{label}: </AppText>
      {text}
    </AppText>
  ));
}

export function RejectedMutationCard({ entry }) {
  const { t } = useTranslation('sync');
  const { syncClient } = useSession();
  const { describeMutation, listValues } = useChangeDescriptions();
  const showOverlay = useOverlay();
  const { mutation, error } = entry;
  const { title, subtitle } = describeMutation(mutation);

  const dependents = useSyncStore((state) => listDependentEntries(entry, state.rejectedMutations)).map(
    (dependent) => dependent.mutation,
  );
  const createdIds = [mutation, ...dependents].filter(({ action }) => action === 'create').map(({ rowId }) => rowId);
  const fileCount = useSyncStore(
    (state) => state.uploads.filter(({ fields }) => createdIds.includes(fields.ownerId)).length,
  );

  return (
    <RejectionCard
      title={title}
      subtitle={subtitle}
      error={error}
      onEdit={listEditableFields(entry).length > 0 ? () => showOverlay(EditRejectedSheet, { entry, title }) : undefined}
      onRetry={() => syncClient.retryRejected(mutation.id)}
      onDiscard={() => syncClient.discardRejected(mutation.id)}
    >
      <Column>
        <ValueList values={listValues(mutation)} />
      </Column>
      {dependents.map((dependent) => (
        <Column key={dependent.id}>
          <AppText variant="label">{t('alsoWaiting', { change: describeMutation(dependent).title })}</AppText>
          <ValueList values={listValues(dependent)} />
        </Column>
      ))}
      {fileCount > 0 && <AppText variant="label">{t('filesWaiting', { count: fileCount })}</AppText>}
    </RejectionCard>
  );
}
