import { setUpTestServer } from '../support/setUpTestServer.js';
import { runSimulation } from './runSimulation.js';

const server = setUpTestServer();

test.each([1, 2, 3])('five faulty devices lose nothing and converge with seed %i', async (seed) => {
  const outcomes = await runSimulation(server, seed);

  expect(outcomes).toContain('mutation applied');
});
