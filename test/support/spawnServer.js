import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 50_000;
// As in `npm start`.
const NODE_FLAGS = ['--heap-growing-percent=100'];

/** Runs an entry point in server/src with only `environment`. `exitCode` is a promise, of null after a fatal signal. */
export function spawnEntryPoint(fileName, environment) {
  const entryPath = createRequire(import.meta.url).resolve(`@wrenchbook/server/${fileName}`);
  const child = spawn(process.execPath, [...NODE_FLAGS, entryPath], { env: environment });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Resolves with the URL on which a spawned server listens. */
export function waitForServerUrl({ getOutput, isRunning }) {
  return waitUntil(() => {
    if (!isRunning()) throw new Error(`the server exited before it listened: ${getOutput()}`);
    return getOutput().match(/Server listening at (http:[^"]+)"/)?.[1];
  }, START_TIMEOUT_MS);
}
