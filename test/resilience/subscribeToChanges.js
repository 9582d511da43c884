import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from '../support/waitUntil.js';

/** Opens the change socket of `server` with the session of `admin`, and resolves once it has delivered a change. */
export async function subscribeToChanges(server, admin) {
  const socket = new WebSocket(`${server.url}/sync/events`);
  let messageCount = 0;
  socket.on('message', () => (messageCount += 1));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: admin.token }));

  // The server does not acknowledge the token, so only a delivered change shows that the socket is subscribed.
  await waitUntil(async () => {
    if (messageCount > 0) return true;
    await admin.create('customers', { name: 'Subscription check' });
    return false;
  });
  return socket;
}
