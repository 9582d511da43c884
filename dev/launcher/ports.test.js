import { once } from 'node:events';
import { createServer } from 'node:net';
import { readFreePort } from './ports.js';

test('names the variable to set when its port is taken', async () => {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address();

  const result = readFreePort('METRO_PORT', { METRO_PORT: String(port) }).finally(() => server.close());

  await expect(result).rejects.toThrow(
    `Port ${port} is in use. Stop the process that uses it, or set METRO_PORT to another port.`,
  );
});

test('refuses a value that is not a port number', async () => {
  await expect(readFreePort('PORT', { PORT: 'web' })).rejects.toThrow('PORT must be a port number from 1 to 65535.');
});
