import { startTestServer } from '../startTestServer.js';

const server = await startTestServer();
process.once('disconnect', server.stop);
process.send({ url: server.url });
