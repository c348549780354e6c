import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type Kysely,
  type RawBuilder,
} from 'kysely';
import type { StoreTables } from '../tables';

/** One expression for each value that is not `undefined`. */
type Placeholders<Values> = {
  [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>>;
};

export type PreparedQuery<Values, Row, Tables = StoreTables> = (
  database: Kysely<Tables>,
  values: Values,
) => Promise<Row[]>;

class Placeholder<Name> {
  readonly name: Name;

  constructor(name: Name) {
    this.name = name;
  }
}

function createPlaceholders<Values>(names: (keyof Values)[]): Placeholders<Values> {
  const entries = names.map((name) => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Building a statement takes longer than running most of them. `buildQuery` therefore runs only
 * once for each Kysely instance and each combination of defined values.
 */
export function prepareQuery<Values extends object, Row = unknown, Tables = StoreTables>(
  buildQuery: (
    database: Kysely<Tables>,
    placeholders: Placeholders<Values>,
  ) => Compilable<Row> | RawBuilder<Row>,
): PreparedQuery<Values, Row, Tables> {
  const queriesByDatabase = new WeakMap<Kysely<Tables>, Record<string, CompiledQuery<Row>>>();

  function compileQuery(database: Kysely<Tables>, values: Values): CompiledQuery<Row> {
    const queries = queriesByDatabase.get(database) ?? {};
    queriesByDatabase.set(database, queries);
    const names = (Object.keys(values) as (keyof Values)[]).filter(
      (name) => values[name] !== undefined,
    );
    return (queries[names.join()] ??= buildQuery(database, createPlaceholders(names)).compile(
      database,
    ));
  }

  return async (database, values) => {
    const query = compileQuery(database, values);
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
