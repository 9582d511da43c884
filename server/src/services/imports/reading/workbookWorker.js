import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 400 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 20;

// Unpacked files are buffers, which the worker's heap limit does not count. In a worker, `exit` ends only the thread.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MAX_UNPACKED_BYTES) process.exit(1);
}, MEMORY_CHECK_INTERVAL_MS).unref();

function convertCell(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#NUM!';
  return typeof cell === 'number' ? cell : String(cell ?? '');
}

function convertSheet({ sheet, data }) {
  const rows = data.flatMap((cells, index) =>
    cells.some((cell) => cell !== null) ? [{ rowNumber: index + 1, values: cells.map(convertCell) }] : [],
  );
  return { name: sheet, rows };
}

parentPort.postMessage((await readExcelFile(Buffer.from(workerData))).map(convertSheet));
