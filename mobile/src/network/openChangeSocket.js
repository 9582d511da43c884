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
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/events`);
    socket.onopen = () => {
      failureCount = 0;
      socket.send(JSON.stringify({ token }));
      onChange();
    };
    socket.onmessage = () => onChange();
    // An error is always followed by a close event.
    socket.onerror = () => {
      failureCount += 1;
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(reconnect, calculateBackoffMs(failureCount + 1));
    };
  }

  reconnect();
  return { reconnect, close };
}
