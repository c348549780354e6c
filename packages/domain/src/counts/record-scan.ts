import { object, string } from 'yup';
import { resolveAlias } from '../aliases/aliases';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { defineMutation } from '../operations/define-operation';
import { prepareQuery } from '../operations/prepare-query';
import { insertRow, requireRow, updateRow } from '../operations/rows';
import { idSchema } from '../operations/schemas';
import { deriveId } from '../operations/synced-row';
import type { Timestamp } from '../values/period';
import { classifyCode, getMatchKey, type Classification } from './classify-code';
import { getCountOrThrow, selectCounts } from './count-records';
import { MAX_SCANNED_CODE_LENGTH } from './scanned-code';
import { ACTIVE_COUNT_STATUSES, type ScanResult, type StockCountRow } from './tables';

interface CountState extends Pick<StockCountRow, 'id' | 'status' | 'finishedAt'> {
  /** The key of the scan that the new one duplicates. */
  duplicatedKey: string | null;
}

const queryCountState = prepareQuery<
  { storeId: string; countId: string; matchKey: string; countedKey: string },
  CountState
>((database, { storeId, countId, matchKey, countedKey }) =>
  selectCounts({ database, storeId })
    .select(['id', 'status', 'finishedAt'])
    .select((builder) => {
      const earlierKeys = builder
        .selectFrom('countScan')
        .select('matchKey')
        .whereRef('countId', '=', 'stockCount.id')
        .where('deletedAt', 'is', null)
        .limit(builder.lit(1));
      return builder.fn
        .coalesce(
          earlierKeys.where('matchKey', '=', countedKey),
          earlierKeys.where('matchKey', '=', matchKey),
        )
        .as('duplicatedKey');
    })
    .where('id', '=', resolveAlias({ database, storeId }, countId)),
);

async function getCountStateOrThrow(
  { database, storeId }: MutationContext,
  countId: string,
  { matchKey, deviceId }: Classification,
): Promise<CountState> {
  // A device that was counted and then sold stays counted, so another scan of it is a duplicate.
  const countedKey = deviceId ? getMatchKey('counted', deviceId) : matchKey;
  const [count] = await queryCountState(database, { storeId, countId, matchKey, countedKey });
  return requireRow(count, `countId=${countId}`);
}

function canAcceptScan({ status, finishedAt }: CountState, scannedAt: Timestamp): boolean {
  return ACTIVE_COUNT_STATUSES.includes(status) || (finishedAt !== null && scannedAt <= finishedAt);
}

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
    { scanId, countId, code },
  ): Promise<{ scanId: string; result: ScanResult | 'count_ended' }> {
    const classification = await classifyCode(context, code);
    const count = await getCountStateOrThrow(context, countId, classification);
    if (!canAcceptScan(count, context.occurredAt)) {
      // An error here would list every scan of an offline phone under "Needs attention".
      return { scanId, result: 'count_ended' };
    }

    const result = count.duplicatedKey ? 'duplicate' : classification.result;
    await insertRow(context, 'countScan', {
      ...getCreationColumns(context),
      ...classification,
      id: scanId,
      countId: count.id,
      matchKey: count.duplicatedKey ?? classification.matchKey,
      result,
    });
    if (count.status === 'finished' && result === 'counted' && classification.deviceId) {
      await removeMissingDevice(context, count.id, classification.deviceId);
    }
    return { scanId, result };
  },
});
