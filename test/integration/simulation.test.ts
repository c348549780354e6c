import { randomBytes } from 'node:crypto';
import { mutations } from '@phone-shop/domain';
import { getTestDatabaseUrl } from '@phone-shop/test/databases';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject, it, onTestFinished } from 'vitest';
import { SYNCED_TABLE_NAMES } from '../../apps/server/src/sync/policies';
import { VISIBILITY_RULES } from '../simulation/checks/visibility';
import { GENERATORS } from '../simulation/generators';
import { runSimulation } from '../simulation/run-simulation';
import { startSimulationServer, type SimulationServer } from '../simulation/simulation-server';

let sharedServer: SimulationServer;

function startServerOnNewDatabase() {
  const databaseName = `${inject('databasePrefix')}_${randomBytes(4).toString('hex')}`;
  return startSimulationServer(getTestDatabaseUrl(databaseName));
}

async function createSeparateServer() {
  const server = await startServerOnNewDatabase();
  onTestFinished(() => server.close());
  return server;
}

beforeAll(async () => {
  sharedServer = await startServerOnNewDatabase();
});

afterAll(() => sharedServer.close());

it('has a generator for every mutation in the registry', () => {
  expect(Object.keys(GENERATORS).sort()).toEqual(Object.keys(mutations).sort());
});

it('has a visibility rule for every synced table', () => {
  expect(Object.keys(VISIBILITY_RULES).sort()).toEqual(SYNCED_TABLE_NAMES);
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])('finds no violation with seed=%i', async (seed) => {
  const { violations, outcomes } = await runSimulation(sharedServer, seed);

  expect(violations).toEqual([]);
  expect(outcomes.length).toBeGreaterThan(20);
});

it('reproduces a run from its seed', async () => {
  const firstResult = await runSimulation(sharedServer, 9);

  expect(await runSimulation(await createSeparateServer(), 9)).toEqual(firstResult);
});

it('reports a violation when the server has no deduplication', async () => {
  const server = await createSeparateServer();
  // The server recognizes a repeated mutation only by its row in this table.
  await sql`
    create function "discardRow"() returns trigger language plpgsql as 'begin return null; end';
    create trigger "discardOutcome" before insert on "mutationOutcome"
      for each row execute function "discardRow"();
  `.execute(server.database);

  const { violations } = await runSimulation(server, 1);

  expect(violations).toContainEqual(expect.stringMatching(/^Executed twice/));
});
