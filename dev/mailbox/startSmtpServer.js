import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that keeps each parsed message in `messages` and delivers nothing. */
export async function startSmtpServer({ port = 0, messages = [] } = {}) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients: session.envelope.rcptTo.map(({ address }) => address) });
        callback();
      }, callback);
    },
  });
  smtpServer.listen(port, '127.0.0.1');
  await once(smtpServer.server, 'listening');
  const listeningPort = smtpServer.server.address().port;

  return {
    url: `smtp://127.0.0.1:${listeningPort}`,
    port: listeningPort,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
