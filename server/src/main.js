import { readConfig } from './config.js';
import { createContext } from './createContext.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay in place, so a signal that both npm and the terminal deliver does not end the process early. */
function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

try {
  const context = createContext(readConfig(process.env));
  const server = await startServer(context);

  context.logger.info({ signal: await waitForShutdownSignal() }, 'shutting down');
  const timeoutMessage = `Wrenchbook stopped with requests or jobs still running after ${SHUTDOWN_TIMEOUT_MS} ms`;
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutMessage).unref();
  await server.stop();
} catch (error) {
  exitWithError(`Wrenchbook could not run: ${error.message || error.code}`);
}
