import { idSchema } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { RunningServer } from '../../support/start-server';
import type { EndpointInput } from './call-endpoint';
import { listFields } from './input-fields';

/** Selects `selection` from every table with the UUID column `column`, where it is in `ids`. */
async function selectFromAllTables(
  { context: { database } }: RunningServer,
  selection: string,
  column: string,
  ids: unknown[],
) {
  const { rows: tables } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and attname = ${column} and atttypid = 'uuid'::regtype
  `.execute(database);
  const selections = tables.map(
    ({ name }) => sql`
      select ${sql.id(selection)}::text as text from ${sql.table(name)} as "wholeRow"
      where ${sql.id(column)} = any(${ids})
    `,
  );
  const { rows } = await sql<{ text: string }>`
    ${sql.join(selections, sql`union all`)} order by text
  `.execute(database);
  return rows.map(({ text }) => text);
}

export function dumpStoreRows(server: RunningServer, { storeId }: { storeId: string }) {
  return selectFromAllTables(server, 'wholeRow', 'storeId', [storeId]);
}

/** Returns the fields of `input` that hold the id of a stored row. */
export async function listStoredIdFields(server: RunningServer, input: EndpointInput) {
  const idFields = listFields(input).filter(({ value }) =>
    idSchema.required().isValidSync(value, { strict: true }),
  );
  const ids = idFields.map(({ value }) => value);
  const storedIds: unknown[] = await selectFromAllTables(server, 'id', 'id', ids);
  return idFields.filter(({ value }) => storedIds.includes(value));
}
