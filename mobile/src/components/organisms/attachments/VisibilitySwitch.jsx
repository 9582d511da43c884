import { canChangeAttachment } from '@wrenchbook/domain/attachments/canChangeAttachment.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { SwitchField } from '../../molecules/fields/SwitchField.jsx';

/** Whether the customer sees `attachment`. The files of an article follow its audience instead. */
export function VisibilitySwitch({ attachment, canEdit }) {
  const { t } = useTranslation('attachments');
  const { syncClient } = useSession();
  const user = useCurrentUser();
  const [handleChange] = useAsyncAction((isCustomerVisible) =>
    attachment.upload
      ? syncClient.updateUploadFields(attachment.id, { isCustomerVisible })
      : syncClient.save([buildUpdate('attachment', attachment, { isCustomerVisible })]),
  );
  if (user.role === 'portal' || attachment.ownerType === 'article') return null;

  return (
    <SwitchField
      label={t('terms:field.isCustomerVisible')}
      hint={t(attachment.ownerType === 'work_order' ? 'visibleInReportHint' : 'visibleInPortalHint')}
      value={attachment.isCustomerVisible}
      onChange={handleChange}
      disabled={!canEdit || !canChangeAttachment(user, attachment)}
    />
  );
}
