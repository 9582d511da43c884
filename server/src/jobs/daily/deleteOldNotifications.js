import { addCalendarDays } from '@wrenchbook/domain/values/dates.js';
import { listNotificationIdsReadBefore } from '../../repositories/dailyJobQueries.js';
import { processInBatches } from './processInBatches.js';

const RETENTION_DAYS = 90;

async function deleteBatch({ source, unitOfWork }, ids) {
  await source.prefetchRows('notification', ids);
  for (const id of ids) {
    if (source.getCachedRow('notification', id)?.read) unitOfWork.deleteRow('notification', id);
  }
}

/** Deletes the notifications that were read more than `RETENTION_DAYS` ago, from devices too. */
export async function deleteOldNotifications(context, run) {
  const cutoffDate = addCalendarDays(run.today, -RETENTION_DAYS);
  const ids = await listNotificationIdsReadBefore(context.pool, run.companyId, cutoffDate);
  await processInBatches(context, run, ids, deleteBatch);
}
