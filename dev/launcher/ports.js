import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = { PORT: 3000, MAILBOX_PORT: 8025, METRO_PORT: 8081, PREVIEW_PORT: 8082 };

/** Returns the port that the environment variable `variableName` sets, or its default. Throws when it is taken. */
export async function readFreePort(variableName, environment = process.env) {
  const port = Number(environment[variableName] || DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port number from 1 to 65535.`);
  }
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop the process that uses it, or set ${variableName} to another port.`);
  }
  await once(server.close(), 'close');
  return port;
}
