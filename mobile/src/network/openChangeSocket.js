/** A server that accepts a socket and closes it sooner than this, as it does without its database, has failed. */
const STABLE_CONNECTION_MS = 30_000;

/** Calls `onChange` when the server announces a change, and after each connect, since changes may have been missed. */
export function openChangeSocket({ serverUrl, token, calculateBackoffMs, onChange }) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function close() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    close();
    const startTime = Date.now();
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/events`);
    socket.onopen = () => {
      socket.send(JSON.stringify({ token }));
      onChange();
    };
    socket.onmessage = () => onChange();
    // An error is always followed by a close event.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      failureCount = Date.now() - startTime < STABLE_CONNECTION_MS ? failureCount + 1 : 1;
      reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount));
    };
  }

  reconnect();
  return { reconnect, close };
}
