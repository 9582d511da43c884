import { createCalendar } from './createCalendar.js';
import { USERS } from './data/team.js';
import { resolveKeys } from './demoMutations.js';
import { DEMO_COMPANY_ID, getDemoId } from './getDemoId.js';
import { buildOpeningStockStep } from './steps/buildOpeningStockStep.js';
import { buildOpenWorkOrderSteps } from './steps/buildOpenWorkOrderSteps.js';
import { buildPastWorkOrderSteps } from './steps/buildPastWorkOrderSteps.js';
import { buildPurchasingSteps } from './steps/buildPurchasingSteps.js';
import { buildSetupSteps } from './steps/buildSetupSteps.js';
import { buildShowcaseSteps } from './steps/buildShowcaseSteps.js';

export function getDemoActor(userKey) {
  return { ...resolveKeys('user', USERS[userKey]), id: getDemoId('user', userKey), companyId: DEMO_COMPANY_ID };
}

/** Returns the history of the demo company up to the instant `now`, as steps in chronological order. */
export function buildDemoSteps(now) {
  const calendar = createCalendar(now);
  const workOrderSteps = [
    ...buildPastWorkOrderSteps(calendar),
    ...buildOpenWorkOrderSteps(calendar),
    ...buildShowcaseSteps(calendar),
  ];
  const steps = [
    ...buildSetupSteps(calendar),
    buildOpeningStockStep(calendar, workOrderSteps),
    ...buildPurchasingSteps(calendar),
    ...workOrderSteps,
  ];
  return steps.sort((first, second) => first.occurredAt.localeCompare(second.occurredAt));
}
