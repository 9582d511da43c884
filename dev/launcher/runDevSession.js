import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins.js';
import { getLanAddress } from './getLanAddress.js';
import { readFreePort } from './ports.js';
import { startPhoneMetro, startPreviewMetro } from './startMetro.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_INTERVAL_MS = 500;
const LABEL_WIDTH = 18;

function printSection(title, valuesByLabel) {
  const lines = Object.entries(valuesByLabel).map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  console.log(`${title}\n${lines.join('\n')}\n`);
}

/** The listeners stay, because npm forwards a Ctrl-C that the terminal has already delivered. */
function waitForStopSignal() {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, () => resolve(0))));
}

/** npm passes SIGTERM only to the shell that runs the script, and dash then exits without passing it on. */
function terminateWithParent() {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) process.kill(process.pid, 'SIGTERM');
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

async function runUntilStopped(startBackend) {
  const port = await readFreePort('PORT');
  const metroPort = await readFreePort('METRO_PORT');
  const previewPort = await readFreePort('PREVIEW_PORT');
  const host = getLanAddress();
  const serverUrl = `http://${host}:${port}`;

  const backend = await startBackend({ port, serverUrl });
  const stopSignal = waitForStopSignal();
  printSection('\nWrenchbook is running. Press Ctrl-C to stop it.', {
    'Browser preview': `http://localhost:${previewPort}`,
    'Phone (Metro)': `exp://${host}:${metroPort}`,
    ...backend.addresses,
  });
  printSection(`Test logins, all with the password ${DEMO_PASSWORD}`, DEMO_LOGINS);

  const bundlers = [
    startPhoneMetro({ host, port: metroPort, serverUrl }),
    startPreviewMetro({ port: previewPort, serverUrl: `http://localhost:${port}` }),
  ];
  const exitCode = await Promise.race([stopSignal, ...bundlers.map((bundler) => bundler.exited)]);
  await Promise.all([...bundlers, backend].map((service) => service.stop()));
  if (exitCode) throw new Error(`Metro exited with code ${exitCode}; its output is above.`);
}

/**
 * Runs a backend, Metro for a phone and the browser preview until a signal arrives or either Metro exits.
 * `startBackend({ port, serverUrl })` returns `{ addresses, stop }`, where `addresses` are URLs to print, by label.
 */
export async function runDevSession(startBackend) {
  if (process.env.npm_lifecycle_event) terminateWithParent();
  try {
    await runUntilStopped(startBackend);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
