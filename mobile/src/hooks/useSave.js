import { useSession } from './useSession.js';
import { useToast } from './useToast.js';

/**
 * Returns `save(mutations, successMessage?)` for writes outside forms. It stores one mutation or an array of them on
 * the phone, shows any error, and resolves with whether they were applied.
 */
export function useSave() {
  const { syncClient } = useSession();
  const { showSuccess, showError, showLateWorkError } = useToast();

  return async function save(mutations, successMessage) {
    try {
      const { isLate } = await syncClient.save([mutations].flat());
      if (isLate) showLateWorkError();
      else if (successMessage) showSuccess(successMessage);
      return !isLate;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
