import { includeDerivedTables } from '../derived-tables';
import { defineQuery } from '../operations/define-operation';
import { emptyInputSchema } from '../operations/schemas';

export const countDevices = defineQuery({
  permission: 'member',
  input: emptyInputSchema,

  async runQuery(context) {
    const groups = await includeDerivedTables(context.database)
      .selectFrom('deviceTotal')
      .select(({ fn }) => ['status', fn.sum<number>('deviceCount').as('deviceCount')])
      .where('storeId', '=', context.storeId)
      .groupBy('status')
      .execute();

    const counts = new Map(groups.map(({ status, deviceCount }) => [status, deviceCount]));
    return {
      inStockCount: counts.get('in_stock') ?? 0,
      soldCount: counts.get('sold') ?? 0,
      totalCount: groups.reduce((total, { deviceCount }) => total + deviceCount, 0),
    };
  },
});
