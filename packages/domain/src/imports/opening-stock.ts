import type { Insertable } from 'kysely';
import { getSourcedCostColumns } from '../accessories/accessory-cost';
import { getAccessoryTextColumns } from '../accessories/accessory-values';
import type { AccessoryMovementRow, AccessoryRow } from '../accessories/tables';
import type { DeviceFields } from '../devices/device-schemas';
import { buildDeviceRow } from '../devices/stock-device';
import type { DeviceRow } from '../devices/tables';
import { getCreationColumns, type MutationContext } from '../operations/context';
import { deriveId } from '../operations/synced-row';
import type { DeviceTransactionRow } from '../transactions/tables';
import { getBusinessDate, getStartOfDay, type PlainDate } from '../values/period';

export interface OpeningDevice {
  kind: 'devices';
  device: Required<Omit<DeviceFields, 'isPublic'>>;
  costKurus: number | null;
  purchaseDate: PlainDate | null;
  note: string | null;
}

export interface OpeningAccessory extends Pick<
  AccessoryRow,
  'name' | 'sku' | 'quantity' | 'salePriceKurus' | 'lowStockThreshold'
> {
  kind: 'accessories';
  costKurus: number | null;
}

/** Stock that the store already owns, so it creates no cash movement. */
export type OpeningStockItem = OpeningDevice | OpeningAccessory;

export function buildOpeningDeviceRows(
  context: MutationContext,
  { deviceId, labelCode }: { deviceId: string; labelCode: string },
  { device, costKurus, purchaseDate, note }: OpeningDevice,
): { device: Insertable<DeviceRow>; transaction: Insertable<DeviceTransactionRow> } {
  const occurredAt = purchaseDate ? getStartOfDay(purchaseDate) : context.occurredAt;
  const datedContext = { ...context, occurredAt };
  const purchaseId = deriveId(deviceId, 'opening-stock');
  return {
    device: buildDeviceRow(datedContext, { deviceId, labelCode, purchaseId, device }),
    transaction: {
      ...getCreationColumns(datedContext),
      id: purchaseId,
      deviceId,
      sequenceNumber: 1,
      kind: 'opening_stock',
      priceKurus: costKurus,
      priceEnteredBy: context.membership.userId,
      businessDate: purchaseDate ?? getBusinessDate(occurredAt),
      note,
    },
  };
}

/** `movement` is null for an accessory that is out of stock. */
export function buildOpeningAccessoryRows(
  context: MutationContext,
  accessoryId: string,
  { name, sku, quantity, costKurus, salePriceKurus, lowStockThreshold }: OpeningAccessory,
): { accessory: Insertable<AccessoryRow>; movement: Insertable<AccessoryMovementRow> | null } {
  const movement = {
    ...getCreationColumns(context),
    id: deriveId(accessoryId, 'opening-stock'),
    accessoryId,
    kind: 'opening_stock' as const,
    quantityDelta: quantity,
    unitPriceKurus: costKurus,
    priceEnteredBy: costKurus === null ? null : context.membership.userId,
    businessDate: getBusinessDate(context.occurredAt),
  };
  return {
    accessory: {
      ...getCreationColumns(context),
      ...getAccessoryTextColumns(name, sku),
      ...getSourcedCostColumns(movement),
      costSourceId: quantity > 0 ? movement.id : null,
      id: accessoryId,
      quantity,
      salePriceKurus,
      lowStockThreshold,
      lastActivityAt: context.occurredAt,
    },
    movement: quantity > 0 ? movement : null,
  };
}
