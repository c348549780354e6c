import { object } from 'yup';
import { defineQuery } from '../operations/define-operation';
import { noteSchema } from '../operations/schemas';
import { findDeviceByCode } from './device-records';

export const identifyDevice = defineQuery({
  permission: 'member',
  input: object({ code: noteSchema.required() }).exact(),

  async runQuery(context, { code }) {
    const device = await findDeviceByCode(context, code);
    if (!device) {
      return { nextFlow: 'purchase', device: null } as const;
    }
    return { nextFlow: device.status === 'in_stock' ? 'sale' : 'repurchase', device } as const;
  },
});
