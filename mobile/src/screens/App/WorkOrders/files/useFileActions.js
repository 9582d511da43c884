import { useTranslation } from 'react-i18next';
import { useAddFiles } from '#components/organisms/attachments/useAddFiles.js';
import { usePhotoSources } from '#components/organisms/attachments/usePhotoSources.js';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useToast } from '#hooks/useToast.js';
import { useReportActions } from './useReportActions.js';

/** Returns the toolbar's `cameraAction` and the menu's `reportActions` for `workOrder`. */
export function useFileActions(workOrder) {
  const { t } = useTranslation('attachments');
  const { showSuccess } = useToast();
  const { takePhotos } = usePhotoSources();
  const addFiles = useAddFiles();

  const [openCamera] = useAsyncAction(async () => {
    const files = await takePhotos((file) => addFiles({ ownerType: 'work_order', ownerId: workOrder.id }, [file]));
    if (files.length > 0) showSuccess(t('camera.saved', { count: files.length }));
  });

  return {
    cameraAction: { icon: 'camera-outline', label: t('camera.open'), onPress: openCamera },
    reportActions: useReportActions(workOrder),
  };
}
