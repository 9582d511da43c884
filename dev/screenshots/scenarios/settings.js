const SHEET_ANIMATION_MS = 2000;

const TEAM = ['More', /^Team/];
const COMPANY = ['More', /^Company/];
const BRANDING = ['More', /^Branding/];
const RULES = ['More', /^Notification rules/];
const API_KEYS = ['More', /^API keys/];

async function inviteUser(app, email) {
  await app.press(...TEAM, 'Invite');
  await app.type('Name', 'Noor Haddad');
  await app.type('Email', email);
  await app.press('Send invitation');
}

async function pickAccentColor(app) {
  await app.press(...BRANDING, 'Pick accent color');
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
  await app.drag(app.page.getByLabel('Hue', { exact: true }), [0.2, 0.5], [0.5, 0.5]);
  await app.drag(app.page.getByLabel('Saturation and brightness'), [0.85, 0.1], [0.6, 0.5]);
}

export const scenarios = [
  { name: 'team-list', login: 'admin', run: (app) => app.press(...TEAM) },
  { name: 'team-new-company', login: 'newCompany', run: (app) => app.press(...TEAM) },
  { name: 'team-user', login: 'admin', run: (app) => app.press(...TEAM, /^Marco Ortiz/) },
  {
    name: 'team-deactivation',
    login: 'admin',
    run: (app) => app.press(...TEAM, /^Marco Ortiz/, /^Deactivate account/),
  },
  {
    name: 'team-form-errors',
    login: 'admin',
    height: 1000,
    run: (app) => app.press(...TEAM, 'Invite', 'Send invitation'),
  },
  {
    name: 'team-inactive-user',
    login: 'admin',
    async run(app) {
      await app.goOffline();
      await app.press(...TEAM, /^Marco Ortiz/, /^Deactivate account/, 'Deactivate');
      await app.waitForText('still has open work');
    },
  },
  {
    name: 'invitation-dispatcher',
    login: 'dispatcher',
    async run(app) {
      await app.goOffline();
      await app.press(...TEAM, /^Portal/, 'Add person', 'Customer', /^Harbor Market/);
      await app.type('Name', 'Noor Haddad');
      await app.type('Email', 'noor@example.com');
      await app.press('Save');
      await app.waitForText('How Noor Haddad signs in');
    },
  },
  {
    name: 'invitation-sent',
    login: 'newCompany',
    async run(app) {
      await inviteUser(app, 'noor@example.com');
      await app.waitForText('Invitation sent');
    },
  },
  {
    name: 'invitation-offline',
    login: 'newCompany',
    async run(app) {
      await app.goOffline();
      await inviteUser(app, 'noor.haddad@example.com');
      await app.waitForText('The invitation was not sent');
    },
  },
  { name: 'company-details', login: 'admin', height: 1250, run: (app) => app.press(...COMPANY) },
  { name: 'company-time-zone', login: 'admin', run: (app) => app.press(...COMPANY, 'Time zone') },
  {
    name: 'branding-form',
    login: 'admin',
    height: 950,
    async run(app) {
      await app.press(...BRANDING);
      await app.type('Primary color', '#0B6E4F');
    },
  },
  { name: 'branding-picker', login: 'admin', run: pickAccentColor },
  {
    name: 'branding-picked',
    login: 'admin',
    height: 950,
    run: (app) => pickAccentColor(app).then(() => app.press('Done')),
  },
  { name: 'rules-list', login: 'admin', run: (app) => app.press(...RULES) },
  { name: 'rules-new-company', login: 'newCompany', run: (app) => app.press(...RULES) },
  { name: 'rules-editor', login: 'admin', run: (app) => app.press(...RULES, /days before/) },
  {
    name: 'keys-list',
    login: 'newCompany',
    async run(app, { client }) {
      const { id } = await client.create('api-keys', { label: 'Old website' });
      await client.update('api-keys', id, { revokedAt: new Date() });
      await client.create('api-keys', { label: 'Booking form' });
      await client.create('api-keys', { label: 'Accounting', isReadOnly: true });
      await app.press(...API_KEYS);
      await app.waitForText('Booking form');
    },
  },
  { name: 'keys-empty', login: 'newCompany', run: (app) => app.press(...API_KEYS) },
  { name: 'keys-new', login: 'newCompany', run: (app) => app.press(...API_KEYS, 'New key') },
  {
    name: 'keys-secret',
    login: 'newCompany',
    async run(app) {
      await app.press(...API_KEYS, 'New key');
      await app.type('Name', 'Accounting');
      await app.press('Create key');
      await app.waitForText('Copy your new key');
    },
  },
];
