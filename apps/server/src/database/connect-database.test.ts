import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../../test/support/test-server';
import { connectDatabase } from './connect-database';

it.each([
  ['2027-01-08T09:30:00Z', '2027-01-08T09:30:00.000Z'],
  ['2027-01-08T09:30:00.5Z', '2027-01-08T09:30:00.500Z'],
  ['2027-01-08T09:30:00.012345Z', '2027-01-08T09:30:00.012Z'],
])('reads %s as %s when the address sets another time zone', async (input, expectedTimestamp) => {
  const { config, logger } = (await createTestServer()).context;
  const databaseUrl = new URL(config.databaseUrl);
  databaseUrl.searchParams.set('options', '-c timezone=Europe/Istanbul -c datestyle=German');
  const { database } = await connectDatabase(databaseUrl.href, logger);
  onTestFinished(() => database.destroy());

  const { rows } = await sql`select ${input}::timestamptz as timestamp`.execute(database);

  expect(rows).toEqual([{ timestamp: expectedTimestamp }]);
});
