import { LABEL_CODE_PATTERN, type DeviceRow } from '@phone-shop/domain';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/tables';

const PUBLIC_DEVICE_COLUMNS = [
  'type',
  'brand',
  'modelText',
  'colour',
  'storageGb',
  'condition',
  'batteryHealthPercent',
  'replacedParts',
  'warrantyEnd',
  'listPriceKurus',
] as const;

/** Everything that the public page may show. */
export interface Listing extends Pick<DeviceRow, (typeof PUBLIC_DEVICE_COLUMNS)[number]> {
  labelCode: string;
  storeId: string;
  storeName: string;
  storeCity: string;
  storePhone: string;
  photoIds: string[];
}

/**
 * Follows aliases to the device that currently holds the label. An alias can lead to a transferred
 * device, whose own label then leads to the device or to another alias in the destination store.
 */
async function findLabelledDeviceId(
  database: ServerDatabase,
  labelCode: string,
): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    with recursive label (code) as (
      select ${labelCode}::text
      union
      select device."labelCode" from label
      join alias on alias."labelCode" = label.code
      join device on device.id = alias."targetId"
    )
    select id from label join device on device."labelCode" = label.code
    where "deletedAt" is null and status <> 'transferred'
    order by "labelCode" = ${labelCode} desc, "statusChangedAt" desc
    limit 1
  `.execute(database);
  return rows[0]?.id;
}

/** Returns null unless the label belongs to a device that is published and in stock. */
export async function findListing(
  database: ServerDatabase,
  labelText: string,
): Promise<Listing | null> {
  const labelCode = labelText.toUpperCase();
  if (!LABEL_CODE_PATTERN.test(labelCode)) {
    return null;
  }
  const deviceId = await findLabelledDeviceId(database, labelCode);
  if (!deviceId) {
    return null;
  }

  const publicPhotoIds = sql<string[]>`array(
    select document.id::text from document
    where document."deviceId" = device.id and document."publicPurchaseId" = device."purchaseId"
      and document."uploadedAt" is not null and document."deletedAt" is null
    order by document."createdAt", document.id
  )`;
  const listing = await database
    .selectFrom('device')
    .innerJoin('store', 'store.id', 'device.storeId')
    .select(PUBLIC_DEVICE_COLUMNS)
    .select([
      'storeId',
      'store.name as storeName',
      'store.city as storeCity',
      'store.phone as storePhone',
      publicPhotoIds.as('photoIds'),
    ])
    .where('device.id', '=', deviceId)
    .where('device.status', '=', 'in_stock')
    .where('device.isPublic', '=', true)
    .executeTakeFirst();
  return listing ? { ...listing, labelCode } : null;
}
