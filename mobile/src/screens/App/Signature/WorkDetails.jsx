import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '#components/atoms/Column.jsx';
import { LinkButton } from '#components/atoms/LinkButton.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { AttachmentImage } from '#components/organisms/attachments/AttachmentImage.jsx';
import { PhotoGrid } from '#components/organisms/attachments/PhotoGrid.jsx';
import { useTypedValueFormatter } from '#hooks/formatting/useTypedValueFormatter.js';
import { SummaryLine } from './SummaryLine.jsx';

function LineGroup({ title, lines }) {
  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <Column>
        {lines.map((line, index) => (
          <SummaryLine key={index} {...line} />
        ))}
      </Column>
    </Column>
  );
}

/** The rest of the customer view behind a link: tasks, answers, notes and files. */
export function WorkDetails({ view: { tasks, questionnaires, notes, documents, photos } }) {
  const { t } = useTranslation('signature');
  const formatTypedValue = useTypedValueFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  const groups = [
    { title: t('tasks'), lines: tasks.map(({ label, done }) => ({ label, value: t(done ? 'taskDone' : 'taskOpen') })) },
    ...questionnaires.map(({ name, answers }) => ({
      title: name,
      lines: answers.map(({ label, type, value }) => ({ label, value: formatTypedValue(type, value) })),
    })),
    { title: t('notes'), lines: notes.map((note) => ({ label: note.body })) },
    { title: t('attachments:documents'), lines: documents.map(({ fileName }) => ({ label: fileName })) },
  ].filter((group) => group.lines.length > 0);
  if (groups.length === 0 && photos.length === 0) return null;

  return (
    <Column gap="md">
      {isExpanded && groups.map((group, index) => <LineGroup key={index} {...group} />)}
      {isExpanded && photos.length > 0 && (
        <PhotoGrid>
          {photos.map((photo) => (
            <AttachmentImage key={photo.id} attachment={photo} style={StyleSheet.absoluteFill} />
          ))}
        </PhotoGrid>
      )}
      <LinkButton
        label={t(isExpanded ? 'hideDetails' : 'showDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Column>
  );
}
