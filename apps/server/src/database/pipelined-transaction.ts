import {
  DeleteQueryNode,
  DummyDriver,
  InsertQueryNode,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  UpdateQueryNode,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import { acquireClient } from './connect-database';
import { runStatement } from './statements';
import type { ServerDatabase } from './tables';

function isWriteOnly({ query }: CompiledQuery): boolean {
  const isWrite =
    InsertQueryNode.is(query) || UpdateQueryNode.is(query) || DeleteQueryNode.is(query);
  return isWrite && !query.returning;
}

/**
 * The Kysely driver of one pooled client. It lives as long as the client, to keep its prepared
 * queries. `DummyDriver` supplies the other methods of a driver, which have nothing to do here.
 */
class Pipeline extends DummyDriver implements DatabaseConnection {
  readonly database: ServerDatabase = new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => this,
      createIntrospector: (database) => new PostgresIntrospector(database),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
  private readonly client: pg.PoolClient;
  private lastWrite: Promise<unknown> | undefined;
  private firstWriteError: Error | undefined;

  constructor(client: pg.PoolClient) {
    super();
    this.client = client;
  }

  override acquireConnection(): Promise<DatabaseConnection> {
    return Promise.resolve(this);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const values = [...query.parameters];
    if (isWriteOnly(query)) {
      this.sendWrite(query.sql, values);
      return { rows: [] };
    }
    try {
      const { command, rows } = await runStatement(this.client, query.sql, values);
      // A rollback to a savepoint undoes the failed write.
      if (command === 'ROLLBACK') {
        this.firstWriteError = undefined;
      }
      return { rows: rows as Row[] };
    } catch (error) {
      // After a failed write, PostgreSQL reports only that the transaction is aborted.
      throw this.firstWriteError ?? error;
    }
  }

  streamQuery(): never {
    throw new Error('streamQuery is not supported in a pipelined transaction');
  }

  async runTransaction<Result>(
    runStatements: (transaction: ServerDatabase) => Promise<Result>,
  ): Promise<Result> {
    this.firstWriteError = undefined;
    this.sendWrite('begin');
    const result = await runStatements(this.database);
    await this.waitForWrites();
    await runStatement(this.client, 'commit');
    return result;
  }

  private sendWrite(text: string, values?: unknown[]): void {
    this.lastWrite = runStatement(this.client, text, values).catch(
      (error: Error) => (this.firstWriteError ??= error),
    );
  }

  private async waitForWrites(): Promise<void> {
    await this.lastWrite;
    if (this.firstWriteError) {
      throw this.firstWriteError;
    }
  }
}

const pipelinesByClient = new WeakMap<pg.PoolClient, Pipeline>();

/**
 * Runs a transaction that does not wait for the result of a write without `returning`. Such a write
 * reports no row count, and its error is thrown by the next other statement or by the commit.
 */
export async function runPipelinedTransaction<Result>(
  pool: pg.Pool,
  runStatements: (transaction: ServerDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await acquireClient(pool);
  const pipeline = pipelinesByClient.get(client) ?? new Pipeline(client);
  pipelinesByClient.set(client, pipeline);
  let isBroken = false;
  try {
    return await pipeline.runTransaction(runStatements);
  } catch (error) {
    await runStatement(client, 'rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
