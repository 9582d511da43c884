import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutableOnPath() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    existsSync,
  );
}

/** Launches the installed Chromium, headless. `args` are extra command-line switches. */
export async function launchChromium({ args = [] } = {}) {
  const executablePath = process.env.CHROMIUM_PATH || findExecutableOnPath();
  if (!executablePath) {
    throw new Error(
      `Chromium was not found: none of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({ executablePath, args: ['--disable-background-networking', ...args] });
}
