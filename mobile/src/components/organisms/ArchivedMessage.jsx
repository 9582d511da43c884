import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';

/** Says that `row` is archived, with Restore for the roles that may. It renders nothing for other rows. */
export function ArchivedMessage({ entity, row, message }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const save = useSave();
  if (!row.archivedAt) return null;

  const restoreAction = {
    label: t('restore'),
    onPress: () => save(buildUpdate(entity, row, { archivedAt: null }), t('customers:removal.restored')),
  };
  return (
    <InlineMessage
      tone="neutral"
      icon="archive-outline"
      message={message ?? t('customers:removal.archivedMessage')}
      action={canWrite(role, entity, 'update', 'archivedAt') ? restoreAction : undefined}
    />
  );
}
