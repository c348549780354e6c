import { openReplica } from '@phone-shop/sync';
import { createSqlJsDriver } from '@phone-shop/test/sql-js';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { prepareQuery } from './prepare-query';

const database = await openReplica(await createSqlJsDriver().openDatabase('replica'));

function selectDifference(_database, { left, right }) {
  return sql`select ${left} - ${right ?? 100} as difference`;
}

it('binds the values of each call', async () => {
  const queryDifference = prepareQuery(selectDifference);
  await queryDifference(database, { left: 1, right: 1 });

  expect(await queryDifference(database, { left: 7, right: 2 })).toEqual([{ difference: 5 }]);
});

it('builds the statement once', async () => {
  const buildQuery = vi.fn(selectDifference);
  const queryDifference = prepareQuery(buildQuery);

  await queryDifference(database, { left: 1, right: 1 });
  await queryDifference(database, { right: 2, left: 7 });

  expect(buildQuery).toHaveBeenCalledOnce();
});

it('builds another statement when a value is undefined', async () => {
  const queryDifference = prepareQuery(selectDifference);
  await queryDifference(database, { left: 1, right: 1 });

  const rows = await queryDifference(database, { left: 107, right: undefined });

  expect(rows).toEqual([{ difference: 7 }]);
});
