import { MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';

/** At start-up and every hour, deletes the partial uploads that a killed server left behind. */
export function registerTemporaryFileCleanup(app, { fileStore, logger }) {
  let interval;

  function deleteIdleFiles() {
    return fileStore
      .deleteIdleTemporaryFiles(MS_PER_HOUR)
      .catch((error) => logger.error({ err: error }, 'temporary files could not be deleted'));
  }

  app.addHook('onReady', async () => {
    await deleteIdleFiles();
    interval = setInterval(deleteIdleFiles, MS_PER_HOUR).unref();
  });
  app.addHook('onClose', async () => clearInterval(interval));
}
