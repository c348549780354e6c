import { sql } from 'kysely';
import { object, string } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { prepareQuery } from '../operations/prepare-query';
import { updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import { classifyCode } from './classify-code';
import { getCountOrThrow, selectCounts } from './count-records';
import { MAX_SCANNED_CODE_LENGTH } from './scanned-code';
import {
  ACTIVE_COUNT_STATUSES,
  type CountScanRow,
  type CountStatus,
  type ScanResult,
} from './tables';

interface InsertedScan extends Pick<CountScanRow, 'countId' | 'result'> {
  countStatus: CountStatus | null;
}

/**
 * Resolves the count, detects a duplicate and inserts the scan in one statement. Inserts nothing
 * unless the count is active, or was finished after the scan was made.
 */
const insertScan = prepareQuery<Omit<CountScanRow, 'deletedAt'>, InsertedScan>(
  (database, { countId, result, ...columns }) => {
    const scope = { database, storeId: columns.storeId };
    const columnNames = Object.keys(columns) as (keyof typeof columns)[];
    const storedResult = sql<ScanResult>`case when exists (
      select 1 from "countScan"
      where "countId" = "stockCount"."id" and "matchKey" = ${columns.matchKey}
        and "deletedAt" is null
    ) then 'duplicate' else ${result} end`;
    const newRow = selectCounts(scope)
      .select(columnNames.map((name) => sql`${columns[name]}`.as(name)))
      .select(['stockCount.id as countId', storedResult.as('result')])
      .where('stockCount.id', '=', resolveAlias(scope, countId))
      .where((builder) =>
        builder('status', 'in', ACTIVE_COUNT_STATUSES).or('finishedAt', '>=', columns.createdAt),
      );
    const countStatus = selectCounts(scope)
      .select('status')
      .where('stockCount.id', '=', sql.ref<string>('countScan.countId'));

    return database
      .insertInto('countScan')
      .columns([...columnNames, 'countId', 'result'])
      .expression(newRow)
      .returning(['countId', 'result', countStatus.as('countStatus')]);
  },
);

async function removeMissingDevice(
  context: MutationContext,
  countId: string,
  deviceId: string,
): Promise<void> {
  const missingDevice = await context.database
    .updateTable('countMissingDevice')
    .set({ deletedAt: context.occurredAt, version: context.version })
    .where('id', '=', deriveId(countId, deviceId))
    .returning('listPriceKurus')
    .executeTakeFirst();
  if (!missingDevice) {
    return;
  }
  const count = await getCountOrThrow(context, countId);
  await updateRow(context, 'stockCount', countId, {
    notCountedCount: count.notCountedCount - 1,
    notCountedValueKurus: count.notCountedValueKurus - (missingDevice.listPriceKurus ?? 0),
  });
}

export const recordScan = defineMutation({
  permission: 'member',
  input: object({
    scanId: idSchema.required(),
    countId: idSchema.required(),
    code: string().max(MAX_SCANNED_CODE_LENGTH).required(),
  }).exact(),

  async applyMutation(
    context,
    input,
  ): Promise<{ scanId: string; result: ScanResult | 'count_ended' }> {
    const classification = await classifyCode(context, input.countId, input.code);
    const [scan] = await insertScan(context.database, {
      ...getCreationColumns(context),
      ...classification,
      id: input.scanId,
      countId: input.countId,
    });
    if (!scan) {
      // An error here would list every scan of an offline phone under "Needs attention".
      await getCountOrThrow(context, input.countId);
      return { scanId: input.scanId, result: 'count_ended' };
    }

    if (scan.countStatus === 'finished' && scan.result === 'counted' && classification.deviceId) {
      await removeMissingDevice(context, scan.countId, classification.deviceId);
    }
    return { scanId: input.scanId, result: scan.result };
  },
});
