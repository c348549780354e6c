import { randomBytes, randomUUID } from 'node:crypto';
import {
  buildOpeningDeviceRows,
  createLabelCode,
  findDevicesByIdentifiers,
  listIdentifiers,
  type OpeningDevice,
} from '@phone-shop/domain';
import type { Importer } from './importer';
import { parseDeviceRow } from './parse-device-row';

function listKeys({ device }: OpeningDevice): string[] {
  return listIdentifiers(device);
}

export const deviceImporter: Importer<OpeningDevice> = {
  parseRow: parseDeviceRow,
  listLookupKeys: listKeys,
  listReservedKeys: listKeys,

  // Includes sold devices, so that importing an old file again does not return them to stock.
  async findStoredKeys(context, items) {
    const devices = await findDevicesByIdentifiers(context, items.flatMap(listKeys));
    return devices.flatMap(listIdentifiers);
  },

  async insertItems(context, items) {
    const rows = items.map((item) => {
      const ids = { deviceId: randomUUID(), labelCode: createLabelCode(randomBytes) };
      return buildOpeningDeviceRows(context, ids, item);
    });
    const devices = rows.map(({ device }) => device);
    const transactions = rows.map(({ transaction }) => transaction);
    await context.database.insertInto('device').values(devices).execute();
    await context.database.insertInto('deviceTransaction').values(transactions).execute();
  },
};
