import { startTestServer } from '../support/startTestServer.js';
import { runSimulation } from './runSimulation.js';

const [firstSeed, lastSeed = firstSeed] = process.argv.slice(2).map(Number);
if (![firstSeed, lastSeed].every(Number.isInteger) || lastSeed < firstSeed) {
  console.error('Usage: node test/simulation/main.js <first seed> [last seed]');
  process.exit(2);
}

// Ctrl+C ends the run after the current seed, so that the temporary database is dropped.
let isInterrupted = false;
process.once('SIGINT', () => {
  isInterrupted = true;
});

const server = await startTestServer();
const outcomeCounts = {};
const failedSeeds = [];
let seed = firstSeed;
for (; seed <= lastSeed && !isInterrupted; seed += 1) {
  try {
    for (const outcome of await runSimulation(server, seed)) outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
    console.log(`Seed ${seed} passed`);
  } catch (error) {
    failedSeeds.push(seed);
    console.error(`Seed ${seed} failed:`, error);
  }
}
await server.stop();

console.table(outcomeCounts);
console.log(`Seeds ${firstSeed} to ${seed - 1}; failed: ${failedSeeds.join(', ') || 'none'}`);
process.exitCode = failedSeeds.length > 0 ? 1 : 0;
