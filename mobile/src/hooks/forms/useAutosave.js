import { translateError } from '@wrenchbook/domain/errors/translateError.js';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { AutosaveContext } from '#context/contexts.js';
import { createMutex } from '#sync/createMutex.js';
import { useToast } from '../useToast.js';

const DEBOUNCE_MS = 1500;

/**
 * Returns the props of an input that has no Save button. `onSave(value)` stores the value or throws.
 * A picked value is saved at once. With `isDebounced`, typed text is saved after a pause, on blur, when the app leaves
 * the foreground, on unmount and through `useSaveDrafts`. A failure names the input by its `label`.
 */
export function useAutosave({ label, storedValue, isDebounced, onSave }) {
  const { t } = useTranslation('checklists');
  const { showErrorMessage } = useToast();
  const saveFunctions = useContext(AutosaveContext);
  const [runWithLock] = useState(createMutex);
  // The draft outlives its save while the input has focus, because saving trims text and normalizes numbers.
  const [draft, setDraft] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const unsavedDraftRef = useRef(null);
  const timeoutRef = useRef(null);

  /** Resolves with whether the draft is stored. */
  function saveDraft({ hasToast = true } = {}) {
    clearTimeout(timeoutRef.current);
    return runWithLock(async () => {
      const unsavedDraft = unsavedDraftRef.current;
      try {
        if (unsavedDraft) await onSave(unsavedDraft.value);
      } catch (error) {
        const reason = translateError(t, error);
        setErrorMessage(reason);
        if (hasToast) showErrorMessage(t('notSaved', { label, reason }));
        return false;
      }
      if (unsavedDraftRef.current === unsavedDraft) unsavedDraftRef.current = null;
      setErrorMessage(null);
      return true;
    });
  }

  async function finishEditing() {
    await saveDraft();
    if (!unsavedDraftRef.current) setDraft(null);
  }

  function handleChange(value) {
    unsavedDraftRef.current = { value };
    setDraft({ value });
    setErrorMessage(null);
    clearTimeout(timeoutRef.current);
    if (isDebounced) timeoutRef.current = setTimeout(() => saveDraft({ hasToast: false }), DEBOUNCE_MS);
    else finishEditing();
  }

  const saveCurrentDraft = useEffectEvent(() => saveDraft());
  useEffect(() => {
    const handleLeave = () => saveCurrentDraft();
    const subscription = AppState.addEventListener('change', handleLeave);
    saveFunctions.add(handleLeave);
    return () => {
      subscription.remove();
      saveFunctions.delete(handleLeave);
      handleLeave();
    };
  }, [saveFunctions]);

  return {
    value: draft ? draft.value : storedValue,
    error: errorMessage,
    onChange: handleChange,
    onBlur: finishEditing,
  };
}

/** Returns `saveDrafts()`, which saves the screen's `useAutosave` inputs and resolves with whether all are stored. */
export function useSaveDrafts() {
  const saveFunctions = useContext(AutosaveContext);
  return async function saveDrafts() {
    const results = await Promise.all([...saveFunctions].map((saveDraft) => saveDraft()));
    return results.every(Boolean);
  };
}
