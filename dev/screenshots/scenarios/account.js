import { getDemoId } from '../../demo/getDemoId.js';

async function signIn(app) {
  await app.type('Email', 'marco@example.com');
  await app.page.getByLabel('Password', { exact: true }).fill('not-the-password');
  await app.press('Sign in');
}

export const scenarios = [
  { name: 'sign-in' },
  { name: 'sign-in-refused', run: signIn },
  { name: 'sign-in-unreachable', run: (app) => app.goOffline().then(() => signIn(app)) },
  { name: 'sign-up', run: (app) => app.press('Create your company') },
  { name: 'server', run: (app) => app.press('Change server') },
  {
    name: 'magic-link-sent',
    async run(app) {
      await app.type('Email', 'marco@example.com');
      await app.press('Email me a sign-in link', 'Send link');
    },
  },
  {
    name: 'link-expired',
    async run(app) {
      await app.page.goto(`${app.page.url()}&token=expired`);
      await app.waitForText('This link has expired');
    },
  },
  {
    name: 'link-choose-password',
    async run(app, { server }) {
      const admin = await server.createClient('admin');
      const user = await admin.create('users', { name: 'Noor Haddad', email: 'noor.haddad@example.com' });
      const { url } = await admin.post(`/api/v1/users/${user.id}/invitation`);
      await app.page.goto(`${app.page.url()}&${new URL(url).searchParams}`);
      await app.waitForText('Choose a password');
    },
  },
  { name: 'more', login: 'admin', height: 1300, run: (app) => app.press('More') },
  { name: 'account', login: 'technician', run: (app) => app.press('More', 'Account') },
  { name: 'change-password', login: 'technician', run: (app) => app.press('More', 'Account', /Change password/) },
  { name: 'inbox', login: 'technician', run: (app) => app.press(/^Inbox/) },
  { name: 'inbox-empty', login: 'newCompany', run: (app) => app.press(/^Inbox/) },
  {
    name: 'sign-out-with-unsent-work',
    login: 'technician',
    run: (app) => app.goOffline().then(() => app.press('Stop', 'Save', 'More', 'Account', 'Sign out')),
  },
  {
    name: 'sync-offline',
    login: 'technician',
    run: (app) => app.goOffline().then(() => app.press('Stop', 'Save', /^Sync status/)),
  },
  {
    name: 'sync-needs-attention',
    login: 'technician',
    async run(app, { client, server }) {
      const workOrder = await client.create('work-orders', {
        customerId: getDemoId('customer', 'harbor'),
        description: 'Exhaust fan squeals',
      });
      await app.press(/Exhaust fan squeals/);
      await app.goOffline();
      await app.press('Notes', 'Add note');
      await app.type('Note', 'Belts are cracked. Quote a replacement.');
      await app.press('Save');
      const admin = await server.createClient('admin');
      await admin.update('work-orders', workOrder.id, { status: 'cancelled' });
      await app.page.context().setOffline(false);
      await app.press(/needs attention/);
    },
  },
];
