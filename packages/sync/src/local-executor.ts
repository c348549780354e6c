import {
  DomainError,
  executeMutation,
  executeQuery,
  type MutationInput,
  type MutationName,
  type MutationOutput,
  type QueryContext,
  type QueryInput,
  type QueryName,
  type QueryOutput,
  type SyncedTableName,
} from '@phone-shop/domain';
import type { ReplicaDatabase } from './replica/tables';
import { refreshOutboxState, type ReplicaChange, type SyncContext } from './sync-context';
import { TableTrackingPlugin } from './table-tracking-plugin';

/** Runs the shared operations on the replica. */
export class LocalExecutor {
  private readonly context: SyncContext;
  private readonly readTrackers = new Map<QueryName, TableTrackingPlugin>();

  constructor(context: SyncContext) {
    this.context = context;
  }

  runQuery<Name extends QueryName>(
    storeId: string,
    name: Name,
    input: QueryInput<Name>,
  ): Promise<QueryOutput<Name>> {
    const readTracker = this.readTrackers.get(name) ?? new TableTrackingPlugin('read');
    this.readTrackers.set(name, readTracker);

    // Holding the connection keeps a pull from being applied between two statements of the query.
    return this.context.database
      .connection()
      .execute((connection) =>
        executeQuery(
          this.createQueryContext(connection.withPlugin(readTracker), storeId),
          name,
          input,
        ),
      );
  }

  /** Applies the mutation and appends it to the outbox in one transaction. */
  async runMutation<Name extends MutationName>(
    storeId: string,
    name: Name,
    input: MutationInput<Name>,
    occurredAt = this.context.getNow().toISOString(),
  ): Promise<MutationOutput<Name> & { mutationId: string }> {
    const mutationId = this.context.createId();
    const inputJson = JSON.stringify(input);
    const writeTracker = new TableTrackingPlugin('write');

    const output = await this.context.database.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('outbox')
        .values({
          id: mutationId,
          storeId,
          name,
          inputJson,
          occurredAt,
          status: 'queued',
          failureCount: 0,
        })
        .execute();
      const queryContext = this.createQueryContext(transaction.withPlugin(writeTracker), storeId);
      const mutationContext = {
        ...queryContext,
        mutationId,
        occurredAt,
        version: null,
        publishEvent: () => undefined,
      };
      // Parsing the JSON drops undefined fields, so the phone runs exactly what the server will.
      return executeMutation(mutationContext, name, JSON.parse(inputJson));
    });

    this.context.publishChange({ storeId, tableNames: writeTracker.tableNames, isReload: false });
    await refreshOutboxState(this.context);
    return Object.assign({ mutationId }, output);
  }

  /** Reports whether the query has read a table that `change` wrote. */
  isQueryAffected(name: QueryName, change: ReplicaChange): boolean {
    const readTableNames = this.readTrackers.get(name)?.tableNames ?? [];
    return (
      change.isReload || [...readTableNames].some((tableName) => change.tableNames.has(tableName))
    );
  }

  private createQueryContext(database: ReplicaDatabase, storeId: string): QueryContext {
    const membership = this.context.state.getState().memberships[storeId];
    if (!membership) {
      throw new DomainError('FORBIDDEN', `storeId=${storeId} is not in the replica`);
    }
    return { database: database.$pickTables<SyncedTableName>(), storeId, membership };
  }
}
