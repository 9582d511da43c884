import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile/', import.meta.url));
const PREVIEW_DIRECTORY = fileURLToPath(new URL('../preview/', import.meta.url));

function findExpoCommand(projectDirectory) {
  const require = createRequire(projectDirectory);
  const manifestPath = require.resolve('expo/package.json');
  return path.join(path.dirname(manifestPath), require(manifestPath).bin.expo);
}

/** Runs `expo start` without npm or a shell in between, so that a signal reaches it. Returns `{ exited, stop }`. */
function startExpo(projectDirectory, args, { stdio, environment }) {
  const child = spawn(process.execPath, [findExpoCommand(projectDirectory), 'start', ...args], {
    cwd: projectDirectory,
    stdio,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  // Also ends the child when this process fails with an uncaught error.
  process.once('exit', () => child.kill());

  async function stop() {
    child.kill();
    await exited;
  }
  return { exited, stop };
}

/** Gets the terminal, when there is one, for its QR code and keyboard commands. */
export function startPhoneMetro({ host, port, serverUrl }) {
  return startExpo(MOBILE_DIRECTORY, ['--port', String(port)], {
    stdio: 'inherit',
    environment: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
}

export function startPreviewMetro({ port, serverUrl }) {
  return startExpo(PREVIEW_DIRECTORY, ['--web', '--port', String(port)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    environment: { EXPO_PUBLIC_SERVER_URL: serverUrl, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
