import { SESSION_COOKIE } from '@wrenchbook/server/portal/session.js';
import { launchChromium } from '../../dev/launchChromium.js';

/** Runs Chromium for the tests of the calling file. Each page has its own cookies. */
export function setUpBrowser(server) {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  /** Returns a blank page. `token` starts it signed in. */
  async function createPage({ token } = {}, viewport = { width: 390, height: 844 }) {
    const context = await browser.newContext({ baseURL: server.url, viewport, locale: 'en-US' });
    if (token) await context.addCookies([{ name: SESSION_COOKIE, value: token, url: server.url }]);
    return context.newPage();
  }

  return { createPage };
}

/** Returns an array that collects the page's console errors, script errors and requests to other origins. */
export function recordFailures(page, origin) {
  const failures = [];
  page.on('pageerror', (error) => failures.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') failures.push(message.text());
  });
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== origin) failures.push(request.url());
  });
  return failures;
}
