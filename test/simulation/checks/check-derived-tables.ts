import { sql, type QueryExecutorProvider } from 'kysely';

/** For each derived table, selects its values, and the negated values of its source rows. */
const SIGNED_ROWS_SQL = {
  cashTotal: `
    select "storeId", "businessDate" || direction || "paymentMethod" as key, "amountKurus" as value
    from "cashTotal"
    union all
    select "storeId", "businessDate" || direction || "paymentMethod", -"amountKurus"
    from "cashMovement" where "reversedAt" is null`,
  deviceTotal: `
    select "storeId", status as key, "deviceCount" as value from "deviceTotal"
    union all
    select "storeId", status, -1 from device where "deletedAt" is null`,
  tradeTotal: `
    select "storeId", "businessDate" || kind as key, "priceKurus" + "transactionCount" as value
    from "tradeTotal"
    union all
    select "storeId", "businessDate" || kind, -"priceKurus" - 1
    from "deviceTransaction" where "deletedAt" is null and kind in ('purchase', 'sale', 'return')`,
};

/** Checks that the derived tables equal the sums of their source rows. */
export async function listTotalViolations(database: QueryExecutorProvider, storeId: string) {
  const violations: string[] = [];
  for (const [tableName, rowsSql] of Object.entries(SIGNED_ROWS_SQL)) {
    const { rows } = await sql<{ key: string; difference: number }>`
      select key, sum(value) as difference from (${sql.raw(rowsSql)}) as "signedRow"
      where "storeId" = ${storeId} group by key having sum(value) <> 0
    `.execute(database);
    violations.push(
      ...rows.map(
        ({ key, difference }) =>
          `Total: tableName=${tableName}, key=${key}, difference=${difference}`,
      ),
    );
  }
  return violations;
}
