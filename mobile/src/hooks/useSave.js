import { useSession } from './useSession.js';
import { useToast } from './useToast.js';

/**
 * Returns `save(mutations, successMessage?)` for writes outside forms. It stores one mutation or an array of them on
 * the phone, shows any error, and resolves with whether they were saved.
 */
export function useSave() {
  const { syncClient } = useSession();
  const { showSuccess, showError } = useToast();

  return async function save(mutations, successMessage) {
    try {
      await syncClient.save([mutations].flat());
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showSuccess(successMessage);
    return true;
  };
}
