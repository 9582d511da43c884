import { getCalendarDate, MS_PER_DAY } from '@wrenchbook/domain/values/dates.js';
import { listCompanies } from '../../repositories/dailyJobQueries.js';
import { deleteExpiredTokens } from '../../services/accounts/deleteExpiredTokens.js';
import { INVITATION_LIFETIME_DAYS } from '../../services/accounts/links.js';
import { announceExpiries } from './announceExpiries.js';
import { deleteOldNotifications } from './deleteOldNotifications.js';
import { generateScheduledWorkOrders } from './generateScheduledWorkOrders.js';
import { updateBillingCheckpoint } from './updateBillingCheckpoint.js';

const COMPANY_JOBS = [generateScheduledWorkOrders, announceExpiries, deleteOldNotifications, updateBillingCheckpoint];

/** Returns the number of errors. Each is logged, and stops neither other rows nor other jobs. */
async function runCompanyJob(context, runJob, company, signal) {
  let errorCount = 0;
  function reportError(error, rowId) {
    errorCount += 1;
    context.logger.error({ err: error, job: runJob.name, companyId: company.id, rowId }, 'daily job failed');
  }

  try {
    const today = getCalendarDate(context.getNow(), company.timeZone);
    await runJob(context, { companyId: company.id, today, signal, reportError });
  } catch (error) {
    reportError(error);
  }
  return errorCount;
}

/**
 * Runs the daily jobs of every company and returns `{ errorCount }`. It is safe to repeat, to run on several servers
 * at once, and to abort through `signal`: the next run continues where this one ended.
 */
export async function runDailyJobs(context, signal) {
  let errorCount = 0;
  for (const company of await listCompanies(context.pool)) {
    if (signal?.aborted) return { errorCount };
    for (const runJob of COMPANY_JOBS) errorCount += await runCompanyJob(context, runJob, company, signal);
  }
  await deleteExpiredTokens(context);
  // The secret of an unsent invitation is a temporary file too.
  await context.fileStore.deleteIdleTemporaryFiles(INVITATION_LIFETIME_DAYS * MS_PER_DAY);
  context.logger.info({ errorCount }, 'daily jobs finished');
  return { errorCount };
}
