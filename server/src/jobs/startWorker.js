import { Logger, run } from 'graphile-worker';
import { sendMail } from '../services/mail/sendMail.js';
import { createFileTasks } from './createFileTasks.js';
import { sendMagicLink } from './sendMagicLink.js';

const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Starts working through the job queue. Failed jobs are retried with a growing delay. */
export function startWorker(context) {
  return run({
    pgPool: context.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_METHODS[level]](message)),
    parsedCronItems: [],
    taskList: {
      sendMail: (mail) => sendMail(context, mail),
      sendMagicLink: (payload) => sendMagicLink(context, payload),
      ...createFileTasks(context),
    },
  });
}
