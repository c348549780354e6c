import { sql, type QueryExecutorProvider } from 'kysely';
import { PERSONAL_DATA_PATTERN } from '../generators/customers';
import { findMembership, type RunContext } from '../run-context';
import type { SimulatedPhone } from '../simulated-phone';
import { readStoreRows, SYNCED_TABLE_NAMES, type StoreRows } from '../store-rows';
import { compareValues } from './check-records';
import { getVisibleRows } from './visibility';

function compareRows(
  subject: string,
  actualRows: { id: string }[],
  expectedRows: { id: string }[],
) {
  const actual = new Map(actualRows.map((row) => [row.id, row]));
  const expected = new Map(expectedRows.map((row) => [row.id, row]));
  return [...new Set([...actual.keys(), ...expected.keys()])].flatMap((id) =>
    compareValues(subject, actual.get(id), expected.get(id)),
  );
}

// A view on the server, and a table that triggers maintain on a phone.
async function readCountTotals(database: QueryExecutorProvider, { stockCount }: StoreRows) {
  if (stockCount.length === 0) {
    return [];
  }
  const { rows } = await sql`
    select * from "countTotal"
    where "scanCount" <> 0 and "countId" in (${sql.join(stockCount.map(({ id }) => id))})
    order by "countId", result
  `.execute(database);
  return rows;
}

async function listRetainedPersonalData({ client }: SimulatedPhone, replicaRows: StoreRows) {
  const erasedIds = replicaRows.customer.filter((row) => row.searchText === '').map(({ id }) => id);
  const entries = await client.database.selectFrom('outbox').select('inputJson').execute();
  return entries.filter(
    ({ inputJson }) =>
      erasedIds.includes(JSON.parse(inputJson).customerId) && PERSONAL_DATA_PATTERN.test(inputJson),
  );
}

/** Checks that the phone holds exactly the part of `serverRows` that its member may see. */
export async function listReplicaViolations(
  run: RunContext,
  phone: SimulatedPhone,
  storeId: string,
  serverRows: StoreRows,
) {
  const { database, state } = phone.client;
  const subject = `Replica of user=${phone.user.name}`;
  const member = findMembership(run, phone, storeId);
  const replicaRows = await readStoreRows(database, storeId);
  const expectedTotals = member ? await readCountTotals(run.server.database, serverRows) : [];
  const personalData = await listRetainedPersonalData(phone, replicaRows);

  return [
    ...SYNCED_TABLE_NAMES.flatMap((tableName) =>
      compareRows(
        `${subject}, tableName=${tableName}`,
        replicaRows[tableName],
        getVisibleRows<{ id: string }>(tableName, serverRows[tableName], member),
      ),
    ),
    ...compareValues(`${subject}, membership`, state.getState().memberships[storeId], member),
    ...compareValues(
      `${subject}, totals`,
      await readCountTotals(database, serverRows),
      expectedTotals,
    ),
    ...compareValues(`${subject}, erased customers in the outbox`, personalData, []),
  ];
}

/** Checks that the phone has no row in any of `tableNames`. */
export async function listRemainingRows({ client, user }: SimulatedPhone, tableNames: string[]) {
  const selections = tableNames.map(
    (tableName) => sql`select ${tableName} as tableName from ${sql.table(tableName)}`,
  );
  const query = sql<{ tableName: string }>`${sql.join(selections, sql` union `)}`;
  const { rows } = await query.execute(client.database);
  return rows.map(({ tableName }) => `Remaining rows: user=${user.name}, tableName=${tableName}`);
}
