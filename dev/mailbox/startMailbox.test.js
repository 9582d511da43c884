import { createMailer } from '@wrenchbook/server/adapters/createMailer.js';
import { startMailbox } from './startMailbox.js';

let mailbox;
let mailer;

beforeEach(async () => {
  mailbox = await startMailbox();
  mailer = createMailer({ smtpUrl: mailbox.smtpUrl, mailFrom: 'wrenchbook@example.com' });
});

afterEach(async () => {
  mailer.close();
  await mailbox.stop();
});

async function fetchText(path) {
  return (await fetch(mailbox.url + path)).text();
}

test('shows the subject of a received mail as text', async () => {
  await mailer.sendMail({ to: 'dana@example.com', subject: 'Cooler <b>fixed</b>', text: 'Done' });

  expect(await fetchText('/')).toContain('<h2>Cooler &lt;b&gt;fixed&lt;/b&gt;</h2>');
});

test('serves the attachment of a received mail', async () => {
  const attachments = [{ filename: 'readings.txt', content: '38 degrees' }];
  await mailer.sendMail({ to: 'dana@example.com', subject: 'Readings', text: 'Attached', attachments });

  expect(await fetchText('/messages/0/attachments/0')).toBe('38 degrees');
});
