import { DEMO_LOGINS } from '../../dev/demo/demoLogins.js';
import { loadDemoCompany } from '../../dev/demo/loadDemoCompany.js';
import { startFakeServer } from '../../dev/fakeServer/startFakeServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { signInToDemo } from '../support/signInToDemo.js';
import { waitUntil } from '../support/waitUntil.js';
import { defineAccountTests } from './defineAccountTests.js';
import { defineAttachmentTests } from './defineAttachmentTests.js';
import { defineSyncTests } from './defineSyncTests.js';

const realServer = setUpTestServer();
const fakeServer = {};

beforeAll(async () => {
  const now = new Date().toISOString();
  await loadDemoCompany({ ...realServer.context, getNow: () => now });
  realServer.waitForLink = async (email) => (await realServer.waitForMail(email)).text.match(/http\S+token=\w+/)[0];

  const linksByEmail = new Map();
  Object.assign(fakeServer, await startFakeServer({ now, onLink: (email, url) => linksByEmail.set(email, url) }));
  fakeServer.waitForLink = (email) => waitUntil(() => linksByEmail.get(email));
}, 180_000);

afterAll(() => fakeServer.stop());

describe.each([
  ['real server', realServer],
  ['fake server', fakeServer],
])('%s', (name, server) => {
  describe('accounts', () => defineAccountTests(server));
  describe('sync', () => defineSyncTests(server));
  describe('attachments', () => defineAttachmentTests(server));
});

/** Leaves out what differs by design: cursors, the random ids of events, and the real server's notifications. */
async function pullComparablePage(server, role) {
  const { cursor, changes, ...page } = await (await signInToDemo(server, role)).pull();
  const { notification, workOrderEvent, ...rowsByEntity } = changes;
  const rows = Object.entries(rowsByEntity).flatMap(([entity, entityRows]) =>
    entityRows.map((row) => [`${entity}:${row.id}`, row]),
  );
  return { ...page, eventCount: workOrderEvent?.length, rows: Object.fromEntries(rows) };
}

test.each(Object.keys(DEMO_LOGINS))('the demo %s pulls the same rows and fields from both servers', async (role) => {
  const realPage = await pullComparablePage(realServer, role);

  const fakePage = await pullComparablePage(fakeServer, role);

  expect(realPage.workOrderCount).toBeGreaterThan(0);
  expect(fakePage).toEqual(realPage);
});
