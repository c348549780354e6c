import type { DeviceRow } from '../devices/tables';
import type { MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { updateRow } from '../operations/rows';
import { deriveId } from '../operations/synced-row';
import { sumAmounts } from '../values/money';
import { assertNotAlias, countInputSchema, getActiveCountOrThrow } from './count-records';
import { getCountSummary } from './count-summaries';
import { buildInStockAtCondition, buildNotCountedCondition } from './stock-conditions';

// Keeps a statement below the parameter limit of both databases.
const INSERT_BATCH_SIZE = 1000;

type MissingDevice = Pick<DeviceRow, 'id' | 'listPriceKurus' | 'stockedAt'>;

function listMissingDevices(context: MutationContext, countId: string): Promise<MissingDevice[]> {
  return context.database
    .selectFrom('device')
    .select(['id', 'listPriceKurus', 'stockedAt'])
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null)
    .where(buildInStockAtCondition(context, context.occurredAt))
    .where(buildNotCountedCondition(countId))
    .execute();
}

async function insertMissingDevices(
  { database, storeId, version }: MutationContext,
  countId: string,
  devices: MissingDevice[],
): Promise<void> {
  for (let offset = 0; offset < devices.length; offset += INSERT_BATCH_SIZE) {
    const rows = devices.slice(offset, offset + INSERT_BATCH_SIZE).map((device) => ({
      ...device,
      id: deriveId(countId, device.id),
      deviceId: device.id,
      countId,
      storeId,
      version,
    }));
    await database.insertInto('countMissingDevice').values(rows).execute();
  }
}

export const finishCount = defineMutation({
  permission: 'manageCounts',
  input: countInputSchema,

  async applyMutation(context, { countId }) {
    const count = await getActiveCountOrThrow(context, countId);
    assertNotAlias(count, countId);
    const missingDevices = await listMissingDevices(context, countId);

    await insertMissingDevices(context, countId, missingDevices);
    await updateRow(context, 'stockCount', countId, {
      status: 'finished',
      finishedAt: context.occurredAt,
      notCountedCount: missingDevices.length,
      notCountedValueKurus: sumAmounts(
        missingDevices.map(({ listPriceKurus }) => listPriceKurus ?? 0),
      ),
    });

    const { scanCounts } = await getCountSummary(context, countId);
    context.publishEvent({
      type: 'count_finished',
      countId,
      countedCount: scanCounts.counted,
      notCountedCount: missingDevices.length,
    });
    return { countId };
  },
});
