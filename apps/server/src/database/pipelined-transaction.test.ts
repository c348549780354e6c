import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../../test/support/test-server';
import { runPipelinedTransaction } from './pipelined-transaction';

/** `insertCounter` writes the same key each time, so its second call violates the primary key. */
async function createCounter() {
  const { pool, database } = (await createTestServer()).context;
  const counter = { key: randomUUID(), useCount: 1, expiresAt: '2100-01-01T00:00:00.000Z' };
  return {
    pool,
    database,
    insertCounter: (target) => target.insertInto('signInCounter').values(counter).execute(),
    readCounters: (target) =>
      target
        .selectFrom('signInCounter')
        .select('useCount')
        .where('key', '=', counter.key)
        .execute(),
  };
}

it('reads its own write', async () => {
  const { pool, insertCounter, readCounters } = await createCounter();

  const counters = await runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    return readCounters(transaction);
  });

  expect(counters).toEqual([{ useCount: 1 }]);
});

it('commits nothing when the last write fails', async () => {
  const { pool, database, insertCounter, readCounters } = await createCounter();

  const commit = runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    await insertCounter(transaction);
  });

  await expect(commit).rejects.toMatchObject({ code: 'CONFLICT' });
  expect(await readCounters(database)).toEqual([]);
});

it('throws the error of a write from the next read', async () => {
  const { pool, insertCounter, readCounters } = await createCounter();

  const commit = runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    await insertCounter(transaction);
    await readCounters(transaction);
    throw new Error('readCounters did not throw');
  });

  await expect(commit).rejects.toMatchObject({ code: 'CONFLICT' });
});

it('commits after a failed write is rolled back to a savepoint', async () => {
  const { pool, database, insertCounter, readCounters } = await createCounter();

  await runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    await sql`savepoint attempt`.execute(transaction);
    await insertCounter(transaction);
    await sql`rollback to savepoint attempt`.execute(transaction);
  });

  expect(await readCounters(database)).toEqual([{ useCount: 1 }]);
});

it('rolls back a write that is in flight when the callback throws', async () => {
  const { pool, database, insertCounter, readCounters } = await createCounter();

  const commit = runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    throw new Error('Callback failed');
  });

  await expect(commit).rejects.toThrow('Callback failed');
  expect(await readCounters(database)).toEqual([]);
});

it('does not pass a write error to the next transaction', async () => {
  const { pool, database, insertCounter, readCounters } = await createCounter();
  const failedCommit = runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    await insertCounter(transaction);
  });
  await Promise.allSettled([failedCommit]);

  await runPipelinedTransaction(pool, insertCounter);

  expect(await readCounters(database)).toEqual([{ useCount: 1 }]);
});

it('commits nothing when a write fails before it is sent', async () => {
  const { pool, database, insertCounter, readCounters } = await createCounter();
  const unserializableKey = { value: 1n };

  const commit = runPipelinedTransaction(pool, async (transaction) => {
    await insertCounter(transaction);
    await transaction.deleteFrom('signInCounter').where('key', '=', unserializableKey).execute();
  });
  await Promise.allSettled([commit]);

  expect(await readCounters(database)).toEqual([]);
});
