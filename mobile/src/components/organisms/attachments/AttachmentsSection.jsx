import { canAttachTo } from '@wrenchbook/domain/attachments/attachment.js';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAttachments } from '#hooks/useAttachments.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { Column } from '../../atoms/Column.jsx';
import { Section } from '../../molecules/Section.jsx';
import { SectionHeader } from '../../molecules/SectionHeader.jsx';
import { DocumentRow } from './DocumentRow.jsx';
import { PhotoGrid } from './PhotoGrid.jsx';
import { PhotoTile } from './PhotoTile.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';
import { useAddFiles } from './useAddFiles.js';
import { usePhotoSources } from './usePhotoSources.js';

/** The photos and documents of a work order, equipment, customer or article. It goes inside a ScrollContent. */
export function AttachmentsSection({ ownerType, ownerId, canEdit: isOwnerEditable = false }) {
  const { t } = useTranslation('attachments');
  const { media } = useAdapters();
  const { role } = useCurrentUser();
  const { photos, documents } = useAttachments(ownerId);
  const { choosePhotos } = usePhotoSources();
  const showOverlay = useOverlay();
  const addFiles = useAddFiles();
  const owner = { ownerType, ownerId };
  const canEdit = isOwnerEditable && canAttachTo(role, ownerType);

  const attachPhotos = () => choosePhotos((file) => addFiles(owner, [file]));
  const [attachDocuments] = useAsyncAction(async () =>
    addFiles(owner, await media.pickDocuments({ isMultiple: true })),
  );
  const [showViewer] = useAsyncAction((initialPhotoId) =>
    showOverlay(PhotoViewer, { ownerId, initialPhotoId, canEdit }),
  );

  if (!canEdit && photos.length + documents.length === 0)
    return <Section title={t('files')} emptyText={t('noFiles')} />;
  return (
    <Column gap="md">
      {(canEdit || photos.length > 0) && (
        <Column gap="sm">
          <SectionHeader title={t('photos')} />
          <PhotoGrid onAdd={canEdit && attachPhotos}>
            {photos.map((photo, index) => (
              <PhotoTile key={photo.id} photo={photo} number={index + 1} onPress={() => showViewer(photo.id)} />
            ))}
          </PhotoGrid>
        </Column>
      )}
      <Section
        title={t('documents')}
        action={canEdit && { label: t('addFile'), onPress: attachDocuments }}
        emptyText={canEdit && t('noDocuments')}
      >
        {documents.map((attachment) => (
          <DocumentRow key={attachment.id} attachment={attachment} canEdit={canEdit} />
        ))}
      </Section>
    </Column>
  );
}
