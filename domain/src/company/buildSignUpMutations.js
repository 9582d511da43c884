import { buildCreate } from '../mutations/buildMutations.js';
import { validateMutation } from '../mutations/validateMutation.js';

/** Returns the validated mutations that create a company, its first admin and its default notification rule. */
export function buildSignUpMutations({ companyName, name, email, timeZone, currency, language }, { actor, now }) {
  const company = buildCreate('company', { name: companyName, timeZone, currency, language }, actor.companyId);
  const admin = buildCreate('user', { name, email, role: 'admin' }, actor.id);
  const assignmentRule = buildCreate('notificationRule', { event: 'wo_assigned', recipients: ['technician'] });

  return [
    { ...validateMutation(company), assignedFields: {} },
    { ...validateMutation(admin), assignedFields: { firstSignedInAt: now } },
    validateMutation(assignmentRule),
  ];
}
