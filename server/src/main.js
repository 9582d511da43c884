import { readConfig } from './config.js';
import { createContext } from './createContext.js';
import { startServer } from './startServer.js';

try {
  const server = await startServer(createContext(readConfig(process.env)));
  process.once('SIGTERM', server.stop);
  process.once('SIGINT', server.stop);
} catch (error) {
  console.error(`Wrenchbook could not start: ${error.message || error.code}`);
  process.exit(1);
}
