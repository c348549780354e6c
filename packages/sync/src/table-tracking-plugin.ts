import type { DerivedTables, SyncedTableName } from '@phone-shop/domain';
import {
  OperationNodeTransformer,
  type KyselyPlugin,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  type QueryResult,
  type RootOperationNode,
  type TableNode,
  type UnknownRow,
} from 'kysely';

/** For each derived table, the synced tables whose writes change it. */
const SOURCE_TABLE_NAMES: Record<string, SyncedTableName[] | undefined> = {
  cashTotal: ['cashMovement'],
  countTotal: ['countScan', 'device'],
  deviceModel: ['device'],
  deviceTotal: ['device'],
  tradeTotal: ['deviceTransaction'],
} satisfies Record<keyof DerivedTables, SyncedTableName[]>;

/** Collects the tables that statements name, so that a write invalidates only its readers. */
export class TableTrackingPlugin extends OperationNodeTransformer implements KyselyPlugin {
  readonly tableNames = new Set<SyncedTableName>();
  private readonly access: 'read' | 'write';

  constructor(access: 'read' | 'write') {
    super();
    this.access = access;
  }

  transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    if (this.access === 'read' || node.kind !== 'SelectQueryNode') {
      this.transformNode(node);
    }
    return node;
  }

  transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return Promise.resolve(result);
  }

  protected override transformTable(node: TableNode): TableNode {
    const { name } = node.table.identifier;
    const sourceTableNames = SOURCE_TABLE_NAMES[name] ?? [name as SyncedTableName];
    sourceTableNames.forEach((tableName) => this.tableNames.add(tableName));
    return node;
  }
}
