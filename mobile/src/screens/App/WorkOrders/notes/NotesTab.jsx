import { useTranslation } from 'react-i18next';
import { ActionButton } from '#components/atoms/ActionButton.jsx';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { NoteCard } from '#components/organisms/notes/NoteCard.jsx';
import { NoteSheet } from '#components/organisms/notes/NoteSheet.jsx';
import { RecordList } from '#components/organisms/RecordList.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRows } from '#hooks/useRows.js';
import { sortNewestFirst } from '#repositories/ordering.js';
import { ReadOnlyMessage } from '../detail/ReadOnlyMessage.jsx';

export function NotesTab({ workOrder, canEdit }) {
  const { t } = useTranslation('workOrders');
  const showOverlay = useOverlay();
  const notes = sortNewestFirst(useRows('note', { workOrderId: workOrder.id }));
  const addAction = {
    label: t('notes.add'),
    icon: 'plus',
    variant: 'outlined',
    onPress: () => showOverlay(NoteSheet, { workOrderId: workOrder.id }),
  };

  return (
    <RecordList
      items={notes}
      renderItem={(note) => <NoteCard note={note} canEdit={canEdit} />}
      header={canEdit ? notes.length > 0 && <ActionButton {...addAction} /> : <ReadOnlyMessage workOrder={workOrder} />}
      empty={
        <EmptyState
          icon="note-text-outline"
          title={t('notes.emptyTitle')}
          message={canEdit && t('notes.emptyMessage')}
          action={canEdit && addAction}
        />
      }
    />
  );
}
