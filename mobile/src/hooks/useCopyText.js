import { useTranslation } from 'react-i18next';
import { useAsyncAction } from './useAsyncAction.js';
import { useAdapters } from './useEnvironment.js';
import { useToast } from './useToast.js';

/** Returns `copyText(text)`. Its confirmation does not repeat `text`, which may be a secret. */
export function useCopyText() {
  const { t } = useTranslation('settings');
  const { sharing } = useAdapters();
  const { showSuccess } = useToast();
  const [copyText] = useAsyncAction(async (text) => {
    await sharing.copyText(text);
    showSuccess(t('copied'));
  });
  return copyText;
}
