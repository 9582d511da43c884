import { createUnreachableError } from '#services/api/apiErrors.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useAdapters } from './useEnvironment.js';
import { useSession } from './useSession.js';

export function toSafeFileName(fileName) {
  return fileName.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '-');
}

/** Returns `[shareDownload({ path, params, fileName, mime }), isRunning]`, for PDFs and CSV exports of the server. */
export function useShareDownload() {
  const { files, sharing } = useAdapters();
  const { api, downloadDirectory } = useSession();

  return useAsyncAction(async ({ path, params, fileName, mime }) => {
    const filePath = `${downloadDirectory}/exports/${toSafeFileName(fileName)}`;
    const uri = await files.downloadFile(api.getRemoteSource(path, params), filePath).catch((error) => {
      throw createUnreachableError(`downloading ${path} failed: ${error.message}`);
    });
    await sharing.shareFile(uri, { mime, fileName });
  });
}
