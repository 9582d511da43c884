import { startFakeServer } from './fakeServer/startFakeServer.js';
import { runDevSession } from './launcher/runDevSession.js';

function printLink(email, url) {
  console.log(`Sign-in link for ${email}: ${url}`);
}

async function startFakeBackend({ port, serverUrl }) {
  const server = await startFakeServer({ host: '0.0.0.0', port, onLink: printLink });
  return { addresses: { 'Fake server': serverUrl }, stop: server.stop };
}

await runDevSession(startFakeBackend);
