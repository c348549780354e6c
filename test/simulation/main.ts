import { parseArgs } from 'node:util';
import {
  createDatabasePrefix,
  dropDatabases,
  getTestDatabaseUrl,
} from '@phone-shop/test/databases';
import { runSimulation, type RunResult } from './run-simulation';
import { startSimulationServer } from './simulation-server';
import { countEvents, countOutcomes } from './summary';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '20' } },
});
const firstSeed = Number(values.seed);
const runCount = Number(values.runs);
if (!Number.isInteger(firstSeed) || !Number.isInteger(runCount) || runCount < 1) {
  console.error('Usage: npm run simulate -- [--seed <first seed>] [--runs <number of seeds>]');
  process.exit(2);
}

let isInterrupted = false;
process.once('SIGINT', () => (isInterrupted = true));

const databaseName = createDatabasePrefix();
const server = await startSimulationServer(getTestDatabaseUrl(databaseName));
const results: RunResult[] = [];
try {
  for (let seed = firstSeed; seed < firstSeed + runCount && !isInterrupted; seed++) {
    const result = await runSimulation(server, seed);
    results.push(result);
    console.log(`seed=${seed} digest=${result.digest} violations=${result.violations.length}`);
    result.violations.forEach((violation) => console.log(`  ${violation}`));
  }
} finally {
  await server.close();
  await dropDatabases(databaseName);
}

const failedCount = results.filter(({ violations }) => violations.length > 0).length;
console.table(countOutcomes(results));
console.table(countEvents(results));
console.log(`${results.length} runs, ${failedCount} failed`);
process.exitCode = failedCount > 0 || isInterrupted ? 1 : 0;
