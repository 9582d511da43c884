import { toSafeFileName } from '#services/storage/toSafeFileName.js';
import { useAsyncAction } from '../useAsyncAction.js';
import { useAdapters } from '../useEnvironment.js';
import { useSession } from '../useSession.js';

/** Returns `[shareDownload({ path, params, fileName, mime }), isRunning]`, for PDFs and CSV exports of the server. */
export function useShareDownload() {
  const { files, sharing } = useAdapters();
  const { api, downloadDirectory } = useSession();

  return useAsyncAction(async ({ path, params, fileName, mime }) => {
    const filePath = `${downloadDirectory}/exports/${toSafeFileName(fileName)}`;
    const uri = await api.downloadFile(path, { params, files, path: filePath });
    await sharing.shareFile(uri, { mime, fileName });
  });
}
