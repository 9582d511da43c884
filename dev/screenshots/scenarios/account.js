import { DEMO_PASSWORD } from '../../demo/demoLogins.js';
import { getDemoId } from '../../demo/getDemoId.js';

async function signIn(app, password = 'not-the-password') {
  await app.type('Email', 'marco@example.com');
  await app.page.getByLabel('Password', { exact: true }).fill(password);
  await app.press('Sign in');
}

async function signInWithoutResponse(app) {
  await app.stallRequests('**/auth/login');
  await signIn(app, DEMO_PASSWORD);
}

export const scenarios = [
  { name: 'sign-in' },
  { name: 'sign-in-refused', run: (app) => signIn(app) },
  { name: 'sign-in-unreachable', run: (app) => app.goOffline().then(() => signIn(app)) },
  { name: 'sign-in-slow', run: signInWithoutResponse },
  { name: 'sign-in-timeout', run: (app) => signInWithoutResponse(app).then(() => app.waitForText('taking too long')) },
  {
    name: 'sign-in-retried',
    async run(app) {
      await signInWithoutResponse(app);
      await app.waitForText('taking too long');
      await app.page.unroute('**/auth/login');
      await app.press('Try again');
      await app.waitForText('Walk-in cooler');
    },
  },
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
    name: 'link-requested-again',
    async run(app) {
      await app.page.goto(`${app.page.url()}&token=expired`);
      await app.press('Email me a new link');
      await app.type('Email', 'ruth@example.com');
      await app.press('Send link');
      await app.waitForText('Check your email');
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
  {
    name: 'first-sync-loading',
    login: 'technician',
    async run(app) {
      await app.press('More', 'Account', 'Sign out', 'Sign out');
      await app.stallRequests('**/sync*');
      await signIn(app, DEMO_PASSWORD);
    },
  },
  {
    name: 'first-sync-failed',
    login: 'technician',
    async run(app) {
      await app.press('More', 'Account', 'Sign out', 'Sign out');
      await app.page.route('**/sync*', (route) => route.abort());
      await signIn(app, DEMO_PASSWORD);
      await app.waitForText('This needs a connection');
    },
  },
  {
    name: 'session-ended',
    login: 'technician',
    async run(app, { client }) {
      await client.post('/auth/logout');
      await app.page.reload();
      await app.waitForText('Email me a sign-in link');
    },
  },
  { name: 'more', login: 'admin', height: 1300, run: (app) => app.press('More') },
  { name: 'more-portal', login: 'portal', run: (app) => app.press('More') },
  { name: 'account', login: 'technician', run: (app) => app.press('More', 'Account') },
  { name: 'change-password', login: 'technician', run: (app) => app.press('More', 'Account', /Change password/) },
  { name: 'inbox', login: 'technician', run: (app) => app.press(/^Inbox/) },
  { name: 'inbox-empty', login: 'newCompany', run: (app) => app.press(/^Inbox/) },
  {
    name: 'sign-out-with-unsent-work',
    login: 'technician',
    run: (app) => app.goOffline().then(() => app.press('Stop', 'Save', 'More', 'Account', 'Sign out')),
  },
  { name: 'sync-synced', login: 'technician', run: (app) => app.press(/^Sync status/) },
  {
    name: 'sync-unreachable',
    login: 'technician',
    async run(app) {
      await app.page.route('**/sync*', (route) => route.abort());
      await app.press('Stop', 'Save');
      await app.waitForText("Can't reach the server");
    },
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
  {
    name: 'sync-late-work',
    login: 'technician',
    async run(app, { client, server }) {
      const customerId = getDemoId('customer', 'harbor');
      const workOrder = await client.create('work-orders', { customerId, description: 'Drain line is blocked' });
      await app.press(/Drain line is blocked/, 'Notes', 'Add note');
      await app.type('Note', 'Cleared the trap.');
      const admin = await server.createClient('admin');
      await admin.update('work-orders', workOrder.id, { status: 'cancelled' });
      await app.page
        .getByText(/was cancelled/)
        .first()
        .waitFor({ state: 'attached' });
      await app.press('Save');
    },
  },
  {
    name: 'sync-edit-rejected',
    login: 'newCompany',
    async run(app, { client }) {
      await app.goOffline();
      await client.create('equipment', { serial: 'KC-1', ownership: 'owned' });
      await app.press('More', /^Equipment/, 'New equipment', 'Our own');
      await app.type('Serial number', 'KC-1');
      await app.press('Save');
      await app.page.context().setOffline(false);
      await app.press(/needs attention/, 'Edit');
    },
  },
];
