import { string } from 'yup';
import { deviceFieldsSchema } from '../devices/device-schemas';
import { getSearchColumns } from '../devices/device-text';
import type { QueryContext } from '../operations/context';
import { defineQuery } from '../operations/define-operation';
import { selectVisiblePrice } from '../transactions/visibility';
import type { PlainDate } from '../values/period';

const MAX_SCANNED_DEVICE_COUNT = 200;
const PRICE_KINDS = ['purchase', 'sale'] as const;

interface LastPrice {
  priceKurus: number;
  storageGb: number | null;
  businessDate: PlainDate;
}

function findNewestPrice(
  context: QueryContext,
  kind: (typeof PRICE_KINDS)[number],
  deviceFilter: { searchText: string; storageGb?: number },
): Promise<LastPrice | undefined> {
  const devices = context.database
    .selectFrom('device')
    .select(['id', 'storageGb'])
    .where('storeId', '=', context.storeId)
    .where('deletedAt', 'is', null)
    .where((builder) => builder.and(deviceFilter))
    .orderBy('statusChangedAt', 'desc')
    .limit(MAX_SCANNED_DEVICE_COUNT);
  const visiblePrice = selectVisiblePrice(context.membership);
  return context.database
    .selectFrom(devices.as('device'))
    .innerJoin('deviceTransaction', 'deviceTransaction.deviceId', 'device.id')
    .select([visiblePrice.$notNull().as('priceKurus'), 'storageGb', 'businessDate'])
    .where('kind', '=', kind)
    .where('deletedAt', 'is', null)
    .where(visiblePrice, 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the newest price that the member may see for a model, preferring the same storage. */
export const findLastPrice = defineQuery({
  permission: 'member',
  input: deviceFieldsSchema
    .pick(['brand', 'modelText', 'storageGb'])
    .shape({ kind: string().oneOf(PRICE_KINDS).required() })
    .exact(),

  async runQuery(context, { kind, storageGb, ...model }): Promise<LastPrice | null> {
    const { searchText } = getSearchColumns(model);
    const sameStoragePrice = storageGb
      ? await findNewestPrice(context, kind, { searchText, storageGb })
      : undefined;
    return sameStoragePrice ?? (await findNewestPrice(context, kind, { searchText })) ?? null;
  },
});
