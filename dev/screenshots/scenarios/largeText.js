import { SHOWCASE } from '../showcase.js';

// A phone caps the size of icons, tab labels and the timer's large digits.
const CAPPED_TEXT_SELECTOR = '[aria-hidden], [role="tab"] *, [role="timer"]:not(button *)';

/** A browser has no text size setting, so each text is enlarged by 30%. */
async function enlargeText({ page }, expectedText) {
  await page.getByText(expectedText).last().waitFor();
  await page.locator(`[dir="auto"]:not(${CAPPED_TEXT_SELECTOR}), input, textarea`).evaluateAll((elements) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = globalThis.getComputedStyle(element);
      Object.assign(element.style, { fontSize: `calc(${fontSize} * 1.3)`, lineHeight: `calc(${lineHeight} * 1.3)` });
    }
  });
}

function defineScenario(name, login, controlNames, expectedText) {
  return { name, login, run: (app) => app.press(...controlNames).then(() => enlargeText(app, expectedText)) };
}

export const scenarios = [
  defineScenario('list', 'technician', [], 'Quarterly rooftop'),
  defineScenario('overview', 'technician', [SHOWCASE], 'Under warranty'),
  defineScenario(
    'add-parts',
    'technician',
    [SHOWCASE, 'Parts', 'Add parts', 'Add Evaporator fan motor'],
    'On your truck',
  ),
  defineScenario('schedule', 'admin', ['Schedule'], 'Visits overlap'),
  defineScenario('inventory', 'admin', ['Inventory'], 'Defrost heater'),
  defineScenario('labor', 'technician', [SHOWCASE, 'Labor'], 'Add time by hand'),
  defineScenario('part', 'admin', ['Inventory', /Refrigerant R-448A/], 'Where it is'),
  defineScenario('reports', 'admin', ['More', /^Reports/, 'Last week'], 'Parts usage'),
  defineScenario('requests', 'portal', [], 'Open requests'),
];
