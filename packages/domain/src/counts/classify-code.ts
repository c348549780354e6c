import { findDeviceByCode } from '../devices/device-records';
import type { DeviceRow, DeviceStatus } from '../devices/tables';
import type { MutationContext } from '../operations/context';
import { STATUS_AFTER_TRANSACTION } from '../transactions/device-state';
import { normalizeScannedCode } from './scanned-code';
import { selectTransactionKindAt } from './stock-conditions';
import type { CountScanRow, ScanResult } from './tables';

/** What a code means if the count has no earlier scan of it. */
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

/** The result is part of the key, so a sold device that is put back in stock can still be counted. */
export function getMatchKey(result: ScanResult, deviceIdOrCode: string): string {
  return `${result}:${deviceIdOrCode}`;
}

export async function classifyCode(
  context: MutationContext,
  text: string,
): Promise<Classification> {
  const code = normalizeScannedCode(text);
  const device = await findDeviceByCode(context, text);
  const status = device && (await getStatusWhenScanned(context, device));
  if (!device || !status) {
    const matchKey = getMatchKey('unknown', code);
    return { code, matchKey, result: 'unknown', deviceId: null, listPriceKurus: null };
  }

  const result = status === 'in_stock' ? 'counted' : 'sold_found';
  const matchKey = getMatchKey(result, device.id);
  return { code, matchKey, result, deviceId: device.id, listPriceKurus: device.listPriceKurus };
}
