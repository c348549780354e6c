import {
  PAYMENT_METHODS,
  type MutationInput,
  type MutationName,
  type StoreTables,
  type SyncedTableName,
} from '@phone-shop/domain';
import type { ReplicaDatabase } from '@phone-shop/sync';
import { sql } from 'kysely';
import type { Random } from '../random';

// Phones choose among the same few rows, so that their mutations often conflict.
const CANDIDATE_ROW_COUNT = 4;

/** A generator reads only the phone's replica, so its input is as stale as the phone. */
export function createGeneratorContext(random: Random, database: ReplicaDatabase, storeId: string) {
  /** Returns one of the newest rows that satisfy `conditionSql`, or undefined. */
  async function pickRow<TableName extends SyncedTableName>(
    tableName: TableName,
    conditionSql = 'deletedAt is null',
  ) {
    const { rows } = await sql<StoreTables[TableName]>`
      select * from ${sql.table(tableName)} where storeId = ${storeId} and ${sql.raw(conditionSql)}
      order by createdAt desc, id limit ${CANDIDATE_ROW_COUNT}
    `.execute(database);
    return random.pickItem(rows);
  }

  /** Returns at least one of `fields`, as an edit that sends only the changed fields does. */
  function pickFields<Fields extends object>(fields: Fields) {
    const entries = Object.entries(fields);
    const pickedEntries = [
      random.pickItem(entries),
      ...entries.filter(() => random.pickBoolean(30)),
    ];
    return Object.fromEntries(pickedEntries) as Partial<Fields>;
  }

  return {
    ...random,
    pickRow,
    pickFields,
    pickPrice: () => random.pickInteger(1, 200) * 10_000,
    pickPaymentMethod: () => random.pickItem(PAYMENT_METHODS),
    createNote: () => `Not ${random.pickInteger(1, 999)}`,
  };
}

export type GeneratorContext = ReturnType<typeof createGeneratorContext>;

/** A generator returns undefined if the replica has no row that the mutation could act on. */
export type Generators = {
  [Name in MutationName]?: (context: GeneratorContext) => Promise<MutationInput<Name> | undefined>;
};
