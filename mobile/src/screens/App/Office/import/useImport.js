import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { IMPORT_COLLECTIONS } from '@wrenchbook/domain/imports/importLimits.js';
import { createId } from '@wrenchbook/domain/values/ids.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '#hooks/useAsyncAction.js';
import { useAdapters } from '#hooks/useEnvironment.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { hasMissingChoices, toImportChoices } from '#repositories/office/importColumns.js';
import { sendImport } from '#services/api/importRequests.js';

const INITIAL_STATE = { step: 'file', file: null, summary: null, hasEdits: false };

/**
 * The state of one import. `step` is file, columns, preview or result, and `summary` the server's last answer, with the
 * user's edits to its columns. `request` is `{ importId, isDryRun }` while the server works.
 */
export function useImport(initialCollection = IMPORT_COLLECTIONS[0]) {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const { showSuccess, showErrorMessage } = useToast();
  const { api, triggerSync } = useSession();
  const { files, media } = useAdapters();
  const [collection, setCollection] = useState(initialCollection);
  const [state, setState] = useState(INITIAL_STATE);

  function handleSuccess(summary, { file, isDryRun }) {
    if (isDryRun) {
      setState((current) => ({ ...current, step: hasMissingChoices(summary) ? 'columns' : 'preview', file, summary }));
    } else {
      setState({ step: 'result', file, summary, hasEdits: false });
      triggerSync();
    }
  }

  /** Tells a user who has left the screen how the import ended. */
  function handleSettled(summary, error, { isDryRun }) {
    if (isDryRun || navigation.isFocused()) return;
    if (error) showErrorMessage(t('import.interrupted'));
    else showSuccess(t('import.finished', { count: summary.createdCount + summary.updatedCount }));
  }

  const mutation = useMutation({
    mutationFn: (request) => sendImport({ api, files }, request),
    onSuccess: handleSuccess,
    onSettled: handleSettled,
    networkMode: 'always',
    gcTime: 0,
  });

  const [chooseFile] = useAsyncAction(async () => {
    const [file] = await media.pickDocuments();
    if (file) mutation.mutate({ collection, file, isDryRun: true, importId: createId() });
  });

  function sendColumns({ isDryRun }) {
    const choices = toImportChoices(state.summary.columns);
    mutation.mutate({ collection, file: state.file, choices, isDryRun, importId: createId() });
  }

  function changeState(changes) {
    mutation.reset();
    setState((current) => ({ ...current, ...changes }));
  }

  return {
    ...state,
    collection,
    request: mutation.isPending ? mutation.variables : null,
    error: mutation.error,
    setCollection,
    chooseFile,
    editColumns: () => changeState({ step: 'columns' }),
    setColumns: (columns) => changeState({ summary: { ...state.summary, columns }, hasEdits: true }),
    previewImport: () => sendColumns({ isDryRun: true }),
    runImport: () => sendColumns({ isDryRun: false }),
    restartImport: () => changeState(INITIAL_STATE),
  };
}
