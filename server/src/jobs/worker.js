import { Logger, run, runOnce } from 'graphile-worker';
import { buildPurchaseOrder, buildServiceReport } from '../services/documents/buildDocuments.js';
import { deleteAttachmentFiles } from '../services/files/deleteFiles.js';
import { sendMail } from '../services/mail/sendMail.js';
import { sendDocument } from './sendDocument.js';
import { sendInvitation } from './sendInvitation.js';
import { sendMagicLink } from './sendMagicLink.js';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

function buildWorkerOptions(context) {
  return {
    pgPool: context.pool,
    concurrency: 3,
    noHandleSignals: true,
    // Only the message is logged: the metadata holds the job's payload, with addresses and the text of mail.
    logger: new Logger(() => (level, message) => context.logger[LOG_METHODS[level]](message)),
    // Without batching, the worker does not await the query that records a job's result, so a lost connection
    // would be an unhandled rejection, and a shutdown could leave a sent mail in the queue.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: [],
    taskList: {
      sendMail: (mail) => sendMail(context, mail),
      sendInvitation: (payload) => sendInvitation(context, payload),
      sendMagicLink: (payload) => sendMagicLink(context, payload),
      sendServiceReport: (payload) => sendDocument(context, buildServiceReport, payload),
      sendPurchaseOrder: (payload) => sendDocument(context, buildPurchaseOrder, payload),
      deleteAttachmentFiles: (payload) => deleteAttachmentFiles(context, payload),
    },
  };
}

/**
 * Works through the job queue until `signal` aborts. Failed jobs are retried with a growing delay.
 * The worker also ends by itself when it cannot record a job's result.
 */
export async function runWorker(context, signal) {
  const runner = await run(buildWorkerOptions(context));
  const stopRunner = () => runner.stop().catch((error) => context.logger.warn({ err: error }, 'worker did not stop'));
  if (signal.aborted) await stopRunner();
  signal.addEventListener('abort', stopRunner);
  await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}

/** Runs the jobs that are due now, and resolves when none is left. */
export function runQueuedJobs(context) {
  return runOnce(buildWorkerOptions(context));
}
