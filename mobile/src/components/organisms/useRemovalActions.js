import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildDelete, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { useSave } from '#hooks/useSave.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { ConfirmSheet } from './ConfirmSheet.jsx';

const IN_USE_ERROR_CODES = ['record_in_use', 'customer_has_work_orders'];

/**
 * Returns the MenuSheet actions that archive or restore `row` and delete it, as far as the role may.
 * A deletion that other rows block offers archiving instead.
 *
 * - `name`: the row's title in the confirmations. `deleteMessage`: what a deletion takes with it.
 * - `inUseErrorCode`: the error that a deletion is known to end in, so that the user is not asked to confirm it first.
 * - `onDeleted()`: called once the deletion is on the phone.
 */
export function useRemovalActions(entity, row, { name = row.name, deleteMessage, inUseErrorCode, onDeleted } = {}) {
  const { t } = useTranslation();
  const { syncClient } = useSession();
  const { role } = useCurrentUser();
  const { showSuccess, showError } = useToast();
  const save = useSave();
  const showOverlay = useOverlay();
  const canArchive =
    'archivedAt' in getEntityDefinition(entity).fields && canWrite(role, entity, 'update', 'archivedAt');

  function saveArchivedAt(archivedAt, successMessage) {
    // Undo runs after this render's `row` has become stale.
    const currentRow = syncClient.database.getRow(entity, row.id) ?? row;
    return save(buildUpdate(entity, currentRow, { archivedAt }), successMessage);
  }

  const restoreRow = () => saveArchivedAt(null, t('customers:removal.restored'));

  async function archiveRow() {
    if (!(await saveArchivedAt(new Date().toISOString()))) return;
    showSuccess(t('customers:removal.archived'), { label: t('undo'), onPress: restoreRow });
  }

  async function offerArchiving(errorCode) {
    if (!canArchive || row.archivedAt) return showError({ code: errorCode });
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('customers:removal.archiveInstead', { name }),
      message: `${t(`errors:code.${errorCode}`)} ${t('customers:removal.archiveEffect')}`,
      confirmLabel: t('archive'),
    });
    if (isConfirmed) await archiveRow();
  }

  async function deleteRow() {
    if (inUseErrorCode) return offerArchiving(inUseErrorCode);
    const isConfirmed = await showOverlay(ConfirmSheet, {
      title: t('customers:removal.deleteTitle', { name }),
      message: deleteMessage ?? t('cannotUndo'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await syncClient.save([buildDelete(entity, row.id)]);
    } catch (error) {
      return IN_USE_ERROR_CODES.includes(error.code) ? offerArchiving(error.code) : showError(error);
    }
    showSuccess(t('customers:removal.deleted'));
    onDeleted?.();
  }

  const archiveAction = row.archivedAt
    ? { icon: 'archive-arrow-up-outline', label: t('restore'), onPress: restoreRow }
    : { icon: 'archive-outline', label: t('archive'), hint: t('customers:removal.archiveHint'), onPress: archiveRow };
  const deleteAction = { icon: 'delete-outline', label: t('delete'), isDestructive: true, onPress: deleteRow };
  return [canArchive && archiveAction, canWrite(role, entity, 'delete') && deleteAction].filter(Boolean);
}
