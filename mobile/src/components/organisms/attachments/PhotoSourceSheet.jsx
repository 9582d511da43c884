import { useTranslation } from 'react-i18next';
import { ListRow } from '../../molecules/ListRow.jsx';
import { RowGroup } from '../../molecules/RowGroup.jsx';
import { Sheet } from '../Sheet.jsx';

/** Closes with camera or library. */
export function PhotoSourceSheet({ onClose }) {
  const { t } = useTranslation('attachments');
  return (
    <Sheet title={t('addPhoto')} onDismiss={onClose}>
      <RowGroup>
        <ListRow icon="camera-outline" title={t('source.camera')} onPress={() => onClose('camera')} />
        <ListRow icon="image-multiple-outline" title={t('source.library')} onPress={() => onClose('library')} />
      </RowGroup>
    </Sheet>
  );
}
