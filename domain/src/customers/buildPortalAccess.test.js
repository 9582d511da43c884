import { buildPortalAccess } from './buildPortalAccess.js';

const CONTACT = { id: 'contact', customerId: 'harbor', name: 'Dana Whitlock', email: null, portalUserId: null };
const FORMER_USER = { id: 'former', email: 'dana@example.com', active: false };

test('a new address gets a new portal user, linked to the contact', () => {
  const { userId, mutations } = buildPortalAccess(CONTACT, 'new@example.com', [FORMER_USER]);

  expect(mutations).toMatchObject([
    { action: 'create', rowId: userId, fields: { email: 'new@example.com', role: 'portal', customerId: 'harbor' } },
    { rowId: 'contact', fields: { portalUserId: userId, email: 'new@example.com' } },
  ]);
});

test('the address of a former portal user reactivates that user, whatever its letter case', () => {
  const { mutations } = buildPortalAccess(CONTACT, ' Dana@Example.com', [FORMER_USER]);

  expect(mutations[0]).toMatchObject({ action: 'update', rowId: 'former', fields: { active: true } });
});
