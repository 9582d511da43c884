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

  return {
    page,
    press,
    type,
    chooseFile,
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    goOffline: () => page.context().setOffline(true),
  };
}
