import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify/sync';
import { withReadTransaction } from '../../repositories/transactions.js';

// A download holds a database connection, so its number and its duration are both limited.
const MAX_ACTIVE_DOWNLOADS = 4;
const IDLE_TIMEOUT_MS = 60_000;
const TOTAL_TIMEOUT_MS = 15 * 60_000;

const ROWS_PER_CHUNK = 200;
// Excel needs the byte order mark to read the file as UTF-8.
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[\r\n\t;]/ };

let activeDownloadCount = 0;

/** The generator resumes only when the client has taken the previous chunk, and then restarts `idleTimer`. */
async function* generateChunks(rows, columns, idleTimer) {
  let records = [columns.map((column) => column.header)];
  let isFirstChunk = true;
  for await (const row of rows) {
    records.push(columns.map((column) => column.getCell(row)));
    if (records.length < ROWS_PER_CHUNK) continue;
    yield stringify(records, { ...CSV_OPTIONS, bom: isFirstChunk });
    idleTimer.refresh();
    records = [];
    isFirstChunk = false;
  }
  yield stringify(records, { ...CSV_OPTIONS, bom: isFirstChunk });
}

async function writeCsv({ pool }, actor, { columns, readRows, idleTimeoutMs = IDLE_TIMEOUT_MS }, body) {
  const abortDownload = () => body.destroy(new Error('the CSV download timed out'));
  const idleTimer = setTimeout(abortDownload, idleTimeoutMs);
  const totalTimer = setTimeout(abortDownload, TOTAL_TIMEOUT_MS);
  activeDownloadCount += 1;
  try {
    await withReadTransaction(pool, actor, async (db) =>
      pipeline(await readRows(db), (rows) => generateChunks(rows, columns, idleTimer), body),
    );
  } catch (error) {
    body.destroy(error);
  } finally {
    activeDownloadCount -= 1;
    clearTimeout(idleTimer);
    clearTimeout(totalTimer);
  }
}

/**
 * Returns `{ headers, body }` for the file `download.fileName`. `download.readRows(db)` returns an array or a stream,
 * and `download.columns` is `[{ header, getCell(row) }]`. A failure destroys `body`, so no partial file looks whole.
 */
export function openCsvDownload(context, actor, download) {
  if (activeDownloadCount >= MAX_ACTIVE_DOWNLOADS) {
    throw new DomainError(
      'rate_limited',
      `${MAX_ACTIVE_DOWNLOADS} CSV downloads are running; retry when one has ended`,
    );
  }
  const body = new PassThrough();
  writeCsv(context, actor, download, body);
  return {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': contentDisposition(download.fileName),
    },
    body,
  };
}
