import type { Insertable } from 'kysely';
import { insertAlias } from '../aliases/aliases';
import { DomainError } from '../errors';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { insertRow, updateRow } from '../operations/rows';
import { assertValidIdentifiers, findDevice, findMatchingDevices } from './device-records';
import type { DeviceFields } from './device-schemas';
import { getSearchColumns, type DeviceIdentifiers } from './device-text';
import type { DeviceRow, RegistryStatus } from './tables';

export interface StockEntry {
  deviceId: string;
  labelCode: string;
  purchaseId: string;
  device: DeviceFields;
  registryStatus?: RegistryStatus;
  registryModelText?: string | null;
}

type CycleColumns = Pick<
  DeviceRow,
  | 'status'
  | 'statusChangedAt'
  | 'stockedAt'
  | 'purchaseId'
  | 'saleId'
  | 'listPriceKurus'
  | 'isPublic'
  | 'registryStatus'
  | 'registryModelText'
  | 'registryCheckedAt'
>;

/** Returns the columns that every new cycle resets, whatever the earlier cycle held. */
function getCycleColumns(context: MutationContext, entry: StockEntry): CycleColumns {
  const registryStatus = entry.registryStatus ?? 'unchecked';
  return {
    status: 'in_stock',
    statusChangedAt: context.occurredAt,
    stockedAt: context.occurredAt,
    purchaseId: entry.purchaseId,
    saleId: null,
    listPriceKurus: entry.device.listPriceKurus ?? null,
    isPublic: entry.device.isPublic ?? false,
    registryStatus,
    registryModelText: entry.registryModelText ?? null,
    registryCheckedAt: registryStatus === 'unchecked' ? null : context.occurredAt,
  };
}

export function buildDeviceRow(context: MutationContext, entry: StockEntry): Insertable<DeviceRow> {
  return {
    ...entry.device,
    ...getCreationColumns(context),
    ...getCycleColumns(context, entry),
    ...getSearchColumns(entry.device),
    id: entry.deviceId,
    labelCode: entry.labelCode,
    type: entry.device.type ?? 'phone',
  };
}

/** A phone that did not know the device may have entered only one of its identifiers. */
function mergeIdentifiers(stored: DeviceRow, entered: DeviceIdentifiers): DeviceIdentifiers {
  const imeis = [stored.imei, stored.imei2, entered.imei, entered.imei2].filter(Boolean);
  const [imei = null, imei2 = null] = new Set(imeis);
  return { imei, imei2, serial: stored.serial ?? entered.serial ?? null };
}

async function restockDevice(
  context: MutationContext,
  device: DeviceRow,
  entry: StockEntry,
): Promise<void> {
  if (device.status === 'in_stock') {
    throw new DomainError('DEVICE_ALREADY_IN_STOCK', `deviceId=${device.id} has status=in_stock`);
  }
  assertValidIdentifiers({ ...device, ...entry.device });
  await updateRow(context, 'device', device.id, {
    ...entry.device,
    ...getCycleColumns(context, entry),
    ...getSearchColumns({ ...device, ...entry.device }),
    // The label of a transferred device went with it to the other store.
    labelCode: device.status === 'transferred' ? entry.labelCode : device.labelCode,
  });
}

/**
 * Starts a stock cycle and returns the device's id. If the store already has the device under an
 * id other than `entry.deviceId`, that device is reused and the entry's id and label become aliases.
 */
export async function stockDevice(context: MutationContext, entry: StockEntry): Promise<string> {
  assertValidIdentifiers(entry.device);
  const [deviceWithId, matches] = await Promise.all([
    findDevice(context, entry.deviceId),
    findMatchingDevices(context, entry.device),
  ]);
  const device = deviceWithId ?? matches[0];
  if (!device) {
    await insertRow(context, 'device', buildDeviceRow(context, entry));
    return entry.deviceId;
  }
  if (matches.some((match) => match.id !== device.id)) {
    throw new DomainError(
      'IDENTIFIER_IN_USE',
      `identifiers of deviceId=${device.id} belong to another device`,
    );
  }

  if (deviceWithId) {
    await restockDevice(context, device, entry);
  } else {
    const mergedFields = { ...entry.device, ...mergeIdentifiers(device, entry.device) };
    await restockDevice(context, device, { ...entry, device: mergedFields });
    await insertAlias(context, {
      id: entry.deviceId,
      targetId: device.id,
      labelCode: entry.labelCode,
    });
  }
  return device.id;
}
