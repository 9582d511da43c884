import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Forwards a loopback port to `proxy.serverUrl`. While `proxy.handleRequest({ request, response, forwardRequest })` is
 * set, it returns the `{ status, headers, body }` to answer with, or nothing for no answer.
 */
export async function startFaultProxy(serverUrl) {
  const proxy = { serverUrl, handleRequest: null };

  async function sendToServer({ url, method, headers }, body) {
    const [response] = await once(http.request(proxy.serverUrl + url, { method, headers }).end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  const httpServer = http.createServer(async (request, response) => {
    const [{ value: requestBody }] = await Promise.allSettled([buffer(request)]);
    // The device aborted the request.
    if (!requestBody) return;
    const forwardRequest = () => sendToServer(request, requestBody);
    const answer = await (proxy.handleRequest ?? forwardRequest)({ request, response, forwardRequest });
    if (answer) response.writeHead(answer.status, answer.headers).end(answer.body);
  });
  httpServer.on('upgrade', (request, socket) => socket.destroy());
  httpServer.keepAliveTimeout = 0;
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  function stop() {
    httpServer.close().closeAllConnections();
  }
  return Object.assign(proxy, { url: `http://127.0.0.1:${httpServer.address().port}`, stop });
}

/** A `handleRequest` under which the server handles the request and its response is dropped. */
export async function dropResponse({ response, forwardRequest }) {
  await forwardRequest();
  response.destroy();
}

export function dropRequest({ response }) {
  response.destroy();
}
