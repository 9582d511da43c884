import { fileURLToPath } from 'node:url';
import { LIGHT_COLORS } from '@wrenchbook/domain/branding/colorTokens.js';
import { Eta } from 'eta';
import Fastify from 'fastify';
import { startSmtpServer } from './startSmtpServer.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

function buildMailboxApp(messages) {
  const app = Fastify({ forceCloseConnections: true });

  // Mail holds sign-in links, so a site whose own name resolves to the loopback address must not read it.
  app.addHook('onRequest', async (request, reply) => {
    if (!LOOPBACK_HOSTNAMES.includes(request.hostname)) return reply.code(403).send('Host must be localhost.');
  });

  app.get('/', (request, reply) => {
    const selectedMessage = messages[Number(request.query.message)] ?? messages.at(-1);
    const page = eta.render('mailbox', { messages, selectedMessage, colors: LIGHT_COLORS });
    return reply.type('text/html; charset=utf-8').send(page);
  });

  app.get('/messages/:messageIndex/attachments/:attachmentIndex', (request, reply) => {
    const { messageIndex, attachmentIndex } = request.params;
    const attachment = messages[Number(messageIndex)]?.attachments[Number(attachmentIndex)];
    return attachment ? reply.send(attachment.content) : reply.callNotFound();
  });

  return app;
}

/** Starts an SMTP server and the page that shows what it has received, both on the loopback interface only. */
export async function startMailbox({ port = 0 } = {}) {
  const smtpServer = await startSmtpServer();
  const app = buildMailboxApp(smtpServer.messages);
  await app.listen({ host: '127.0.0.1', port });

  return {
    url: `http://localhost:${app.server.address().port}`,
    smtpUrl: smtpServer.url,
    stop: () => Promise.all([app.close(), smtpServer.stop()]),
  };
}
