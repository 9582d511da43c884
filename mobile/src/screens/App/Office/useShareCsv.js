import { useShareDownload } from '#hooks/online/useShareDownload.js';
import { useToday } from '#hooks/useNow.js';

const MAX_NAME_LENGTH = 60;

/** Returns `[shareCsv({ path, params, name }), isRunning]`. The file is named for `name` and its period, or today. */
export function useShareCsv() {
  const today = useToday();
  const [shareDownload, isRunning] = useShareDownload();

  function shareCsv({ path, params = {}, name }) {
    const dates = params.from ? `${params.from} ${params.to}` : today;
    const fileName = `${[...name].slice(0, MAX_NAME_LENGTH).join('')} ${dates}.csv`;
    return shareDownload({ path, params: { ...params, format: 'csv' }, fileName, mime: 'text/csv' });
  }

  return [shareCsv, isRunning];
}
