import type pg from 'pg';
import { toQueryError } from './errors';

const MAX_PREPARED_STATEMENT_COUNT = 1000;
const MAX_PREPARED_PARAMETER_COUNT = 100;

const statementNames = new Map<string, string>();

/** Returns a name that makes pg prepare the statement once per connection, within fixed limits. */
function getOrCreateStatementName(text: string, parameterCount: number): string | undefined {
  const knownName = statementNames.get(text);
  const isPreparable = parameterCount > 0 && parameterCount <= MAX_PREPARED_PARAMETER_COUNT;
  if (knownName || !isPreparable || statementNames.size >= MAX_PREPARED_STATEMENT_COUNT) {
    return knownName;
  }
  const name = `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

export function runStatement(
  client: pg.PoolClient,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  return client
    .query({ text, name: getOrCreateStatementName(text, values.length) }, values)
    .catch((error: unknown) => {
      throw toQueryError(error);
    });
}
