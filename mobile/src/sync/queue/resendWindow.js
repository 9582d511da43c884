import { MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';

/** How long applied work is kept, to be sent again if the server is restored from a backup. */
const RESEND_WINDOW_MS = 7 * MS_PER_DAY;

// The window starts when the server has the work, which can be weeks after the user saved it. A dequeue log,
// `[{ saveNumber, dequeuedAt }]`, has the last dequeued save of each day.

const getDay = (instant) => instant.slice(0, 10);

export function isPastResendWindow(instant, now) {
  return Date.parse(now) - Date.parse(instant) > RESEND_WINDOW_MS;
}

export function findLastExpiredSaveNumber(dequeueLog, now) {
  const expiredRecords = dequeueLog.filter((record) => isPastResendWindow(record.dequeuedAt, now));
  return Math.max(0, ...expiredRecords.map((record) => record.saveNumber));
}

export function extendDequeueLog(dequeueLog, saveNumber, now) {
  if (saveNumber === (dequeueLog.at(-1)?.saveNumber ?? 0)) return dequeueLog;
  const lastExpiredNumber = findLastExpiredSaveNumber(dequeueLog, now);
  const isKept = (record) => record.saveNumber >= lastExpiredNumber && getDay(record.dequeuedAt) !== getDay(now);
  return [...dequeueLog.filter(isKept), { saveNumber, dequeuedAt: now }];
}
