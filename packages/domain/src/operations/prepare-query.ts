import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type Kysely,
  type RawBuilder,
} from 'kysely';
import type { StoreTables } from '../tables';

// The optional fields of an input have thousands of combinations.
const MAX_CACHED_QUERY_COUNT = 100;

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

function listDefinedNames<Values extends object>(values: Values): (keyof Values)[] {
  const names = Object.keys(values) as (keyof Values)[];
  return names.filter((name) => values[name] !== undefined).sort();
}

function createPlaceholders<Values>(names: (keyof Values)[]): Placeholders<Values> {
  const entries = names.map((name) => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * Building a statement takes longer than running most of them. `buildQuery` therefore runs only
 * once for each Kysely instance and each combination of defined values. The instance's plugins
 * also see the statement only once.
 */
export function prepareQuery<Values extends object, Row = unknown, Tables = StoreTables>(
  buildQuery: (
    database: Kysely<Tables>,
    placeholders: Placeholders<Values>,
  ) => Compilable<Row> | RawBuilder<Row>,
): PreparedQuery<Values, Row, Tables> {
  const queriesByDatabase = new WeakMap<Kysely<Tables>, Map<string, CompiledQuery<Row>>>();

  function compileQuery(database: Kysely<Tables>, values: Values): CompiledQuery<Row> {
    const queries = queriesByDatabase.get(database) ?? new Map<string, CompiledQuery<Row>>();
    queriesByDatabase.set(database, queries);
    const names = listDefinedNames(values);
    const cacheKey = names.join();
    const query =
      queries.get(cacheKey) ?? buildQuery(database, createPlaceholders(names)).compile(database);
    if (queries.size < MAX_CACHED_QUERY_COUNT) {
      queries.set(cacheKey, query);
    }
    return query;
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
