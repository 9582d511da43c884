const PRESSABLE_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** The steps that scenarios are written in. A `name` is an exact accessible name, or a RegExp. */
export function createDriver(page) {
  function findControl(name) {
    const locators = PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true, disabled: false }));
    return locators.reduce((all, locator) => all.or(locator)).first();
  }

  async function press(...names) {
    // A real click would scroll a sheet's container while the sheet is still sliding in.
    for (const name of names) await findControl(name).dispatchEvent('click');
  }

  function type(name, text) {
    const options = { name, exact: true };
    return page.getByRole('textbox', options).or(page.getByRole('searchbox', options)).first().fill(text);
  }

  async function chooseFile(buttonName, file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
    await fileChooser.setFiles(file);
  }

  /** Drags the mouse across `locator`. `start` and `end` are `[x, y]`, as fractions of its size. */
  async function drag(locator, start, end) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width * start[0], y + height * start[1]);
    await page.mouse.down();
    await page.mouse.move(x + width * end[0], y + height * end[1], { steps: 5 });
    await page.mouse.up();
  }

  async function throttleUploads(bytesPerSecond) {
    const devTools = await page.context().newCDPSession(page);
    const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: bytesPerSecond };
    await devTools.send('Network.enable');
    await devTools.send('Network.emulateNetworkConditions', conditions);
  }

  return {
    page,
    press,
    type,
    chooseFile,
    drag,
    throttleUploads,
    /** Requests that match `urlPattern` get no response. */
    stallRequests: (urlPattern) => page.route(urlPattern, () => {}),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    goOffline: () => page.context().setOffline(true),
  };
}
