import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { NoteCard } from '#components/organisms/notes/NoteCard.jsx';
import { useRows } from '#hooks/useRows.js';
import { sortNewestFirst } from '#repositories/ordering.js';

const FIRST_NOTE_COUNT = 3;

/** The notes that the customer may read, newest first. `addAction` is an optional `{ label, onPress }`. */
export function RequestNotes({ workOrderId, addAction }) {
  const { t } = useTranslation('portal');
  const notes = sortNewestFirst(useRows('note', { workOrderId }));
  const { rows } = usePagedRows(notes, (note) => <NoteCard key={note.id} note={note} />, FIRST_NOTE_COUNT);

  if (notes.length === 0) {
    return <Section title={t('detail.notes')} action={addAction} emptyText={addAction && t('detail.noNotes')} />;
  }
  return (
    <Column gap="sm">
      <SectionHeader title={t('detail.notes')} action={addAction} />
      {rows}
    </Column>
  );
}
