import {
  executeQuery,
  type MutationInput,
  type MutationName,
  type MutationOutput,
  type QueryInput,
  type QueryName,
  type QueryOutput,
  type Timestamp,
} from '@phone-shop/domain';
import { runLocalMutations } from './local-mutations';
import { createQueryContext, type ReplicaChange, type SyncContext } from './sync-context';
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
          createQueryContext(this.context, connection.withPlugin(readTracker), storeId),
          name,
          input,
        ),
      );
  }

  async runMutation<Name extends MutationName>(
    storeId: string,
    name: Name,
    input: MutationInput<Name>,
    occurredAt?: Timestamp,
  ): Promise<MutationOutput<Name> & { mutationId: string }> {
    const mutation = { name, inputJson: JSON.stringify(input), occurredAt };
    const [result] = await runLocalMutations(this.context, storeId, [mutation]);
    return result as MutationOutput<Name> & { mutationId: string };
  }

  /** Reports whether the query has read a table that `change` wrote. */
  isQueryAffected(name: QueryName, change: ReplicaChange): boolean {
    const readTableNames = this.readTrackers.get(name)?.tableNames ?? [];
    return (
      change.isReload || [...readTableNames].some((tableName) => change.tableNames.has(tableName))
    );
  }
}
