import { listenForChanges } from '../repositories/listenForChanges.js';
import { findTokenActor } from '../services/accounts/findActor.js';

const TOKEN_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_SERVER_ERROR = 1011;
const CHANGE_MESSAGE = JSON.stringify({ type: 'changed' });

function parseToken(message) {
  try {
    return String(JSON.parse(message).token);
  } catch {
    return '';
  }
}

function handleConnection(context, changeListener, socket) {
  const tokenTimeout = setTimeout(() => socket.close(CLOSE_CODE_UNAUTHENTICATED), TOKEN_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(tokenTimeout));

  /** Returns the token's actor, or closes the socket and returns null. */
  async function authenticate(token) {
    try {
      const actor = await findTokenActor(context, token);
      if (!actor) socket.close(CLOSE_CODE_UNAUTHENTICATED);
      return actor;
    } catch (error) {
      context.logger.warn({ err: error }, 'WebSocket authentication failed');
      socket.close(CLOSE_CODE_SERVER_ERROR);
      return null;
    }
  }

  socket.once('message', async (message) => {
    clearTimeout(tokenTimeout);
    const token = parseToken(message);
    const actor = await authenticate(token);
    if (!actor || socket.readyState !== socket.OPEN) return;

    const unsubscribe = changeListener.subscribe(actor.companyId, () => socket.send(CHANGE_MESSAGE));
    // The ping keeps proxies from closing an idle connection; the check ends the socket of an ended session.
    const heartbeat = setInterval(() => {
      socket.ping();
      authenticate(token);
    }, HEARTBEAT_INTERVAL_MS);
    socket.once('close', () => {
      unsubscribe();
      clearInterval(heartbeat);
    });
  });
}

export async function registerSyncEventRoute(app, context) {
  const changeListener = await listenForChanges(context);
  app.addHook('onClose', changeListener.close);
  app.get('/sync/events', { websocket: true }, (socket) => handleConnection(context, changeListener, socket));
}
