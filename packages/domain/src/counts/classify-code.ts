import { resolveAlias } from '../aliases/aliases';
import { findDeviceByCode } from '../devices/device-records';
import type { DeviceRow, DeviceStatus } from '../devices/tables';
import type { MutationContext } from '../operations/context';
import { prepareQuery } from '../operations/prepare-query';
import { STATUS_AFTER_TRANSACTION } from '../transactions/device-state';
import { normalizeScannedCode } from './scanned-code';
import { selectTransactionKindAt } from './stock-conditions';
import type { CountScanRow } from './tables';

/** What a code means if the count has no earlier scan with its `matchKey`. */
export type Classification = Pick<
  CountScanRow,
  'code' | 'matchKey' | 'result' | 'deviceId' | 'listPriceKurus'
>;

/** Returns null if the store had not yet recorded the device. */
async function getStatusWhenScanned(
  context: MutationContext,
  device: DeviceRow,
): Promise<DeviceStatus | null> {
  const { occurredAt } = context;
  if (device.statusChangedAt <= occurredAt) {
    return device.status;
  }
  const transaction = await selectTransactionKindAt(
    context,
    device.id,
    occurredAt,
  ).executeTakeFirst();
  return transaction ? STATUS_AFTER_TRANSACTION[transaction.kind] : null;
}

const queryFirstScan = prepareQuery<Pick<CountScanRow, 'storeId' | 'countId' | 'matchKey'>>(
  (database, { storeId, countId, matchKey }) =>
    database
      .selectFrom('countScan')
      .select('id')
      .where('matchKey', '=', matchKey)
      .where('countId', '=', resolveAlias({ database, storeId }, countId))
      // An equality would let the planner scan the whole count through the index on `result`.
      .where('result', '!=', 'duplicate')
      .where('deletedAt', 'is', null),
);

async function hasCountedScan(
  { database, storeId }: MutationContext,
  countId: string,
  deviceId: string,
): Promise<boolean> {
  const matchKey = `counted:${deviceId}`;
  const scans = await queryFirstScan(database, { storeId, countId, matchKey });
  return scans.length > 0;
}

export async function classifyCode(
  context: MutationContext,
  countId: string,
  text: string,
): Promise<Classification> {
  const code = normalizeScannedCode(text);
  const device = await findDeviceByCode(context, text);
  const status = device && (await getStatusWhenScanned(context, device));
  if (!device || !status) {
    const matchKey = `unknown:${code}`;
    return { code, matchKey, result: 'unknown', deviceId: null, listPriceKurus: null };
  }

  // A device that was counted and then sold stays counted, so another scan of it is a duplicate.
  const isCounted = status === 'in_stock' || (await hasCountedScan(context, countId, device.id));
  const result = isCounted ? 'counted' : 'sold_found';
  // The result is part of the key, so a sold device that is put back in stock can still be counted.
  const matchKey = `${result}:${device.id}`;
  return { code, matchKey, result, deviceId: device.id, listPriceKurus: device.listPriceKurus };
}
