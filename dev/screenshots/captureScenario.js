import sharp from 'sharp';
import { createDriver } from './createDriver.js';

const LOAD_TIMEOUT_MS = 240_000;
const STEP_TIMEOUT_MS = 20_000;
const ANIMATION_FRAME_COUNT = 36;
const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** The states in which each scenario is captured, side by side in one PNG. */
const VARIANTS = {
  phone: [
    { width: 390, height: 844, colorScheme: 'light', language: 'en-US' },
    { width: 390, height: 844, colorScheme: 'dark', language: 'en-US' },
    { width: 320, height: 844, colorScheme: 'light', language: 'es-ES' },
  ],
  tablet: [
    { width: 1180, height: 820, colorScheme: 'light', language: 'en-US' },
    { width: 768, height: 820, colorScheme: 'dark', language: 'en-US' },
  ],
};

async function captureVariant(page, { width, height, colorScheme, language }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    globalThis.dispatchEvent(new Event('languagechange'));
  }, language);
  // Frames are counted instead of milliseconds, so that animations also end on a busy computer.
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(globalThis.requestAnimationFrame);
  }, ANIMATION_FRAME_COUNT);
  return page.screenshot();
}

async function openPage({ browser, server }, viewport, client) {
  const page = await browser.newPage({ viewport, locale: 'en-US' });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.clock.setSystemTime(server.now);
  // Saving a source file must not reload the page in the middle of a scenario.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  if (client) {
    const credentials = JSON.stringify({ serverUrl: server.url, token: client.token, user: client.user });
    await page.addInitScript((value) => localStorage.setItem('credentials', value), credentials);
  }
  return page;
}

/** Resolves once an element with `readyRole` is shown, and rejects at once when the app fails to start. */
async function loadApp(page, url, readyRole) {
  const startFailure = new Promise((resolve, reject) => page.once('pageerror', reject));
  const firstScreen = page.getByRole(readyRole).or(page.getByText('Restart Wrenchbook')).first();
  const timeout = LOAD_TIMEOUT_MS;
  await Promise.race([startFailure, page.goto(url, { timeout }).then(() => firstScreen.waitFor({ timeout }))]);
}

/**
 * A scenario is `{ name, login, device, height, run }`; all but `name` are optional. `height` makes the phone taller,
 * to show a long screen whole. `run(driver, { client, server })` brings the app to the state to capture.
 * Returns the errors that occurred; the PNG is written in any case.
 */
export async function captureScenario(environment, { login, device = 'phone', height, run }, outputPath) {
  const { server, previewUrl } = environment;
  const variants = VARIANTS[device].map((variant) => ({ ...variant, height: height ?? variant.height }));
  const client = login && (await server.createClient(login));
  const page = await openPage(environment, { width: variants[0].width, height: variants[0].height }, client);

  const problems = new Set();
  page.on('pageerror', (error) => problems.add(error.message));
  page.on('console', (message) => {
    const isNetworkError = /Failed to load resource|WebSocket connection/.test(message.text());
    if (message.type() === 'error' && !isNetworkError) problems.add(message.text().slice(0, 500));
  });

  try {
    await loadApp(page, `${previewUrl}/?server=${server.url}`, login ? 'tab' : 'textbox');
    await run?.(createDriver(page), { client, server });
  } catch (error) {
    problems.add(error.message.slice(0, 500));
  }

  const images = [];
  for (const variant of variants) images.push(await captureVariant(page, variant));
  await sharp(images, { join: { across: images.length, shim: 16, background: '#DFE3E8' } }).toFile(outputPath);
  await page.close();
  return [...problems];
}
