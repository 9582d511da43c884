import { once } from 'node:events';
import net from 'node:net';

/** Forwards a loopback port to the test server at `serverUrl`. While it is disconnected, every connection is cut. */
export async function startNetworkProxy(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isConnected = true;

  const proxy = net.createServer((deviceSocket) => {
    if (!isConnected) return deviceSocket.resetAndDestroy();
    const serverSocket = net.connect(Number(port), hostname);
    for (const [socket, peer] of [
      [deviceSocket, serverSocket],
      [serverSocket, deviceSocket],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
      socket.pipe(peer);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  async function stop() {
    setConnected(false);
    await once(proxy.close(), 'close');
  }

  return { url: `http://127.0.0.1:${proxy.address().port}`, setConnected, stop };
}
