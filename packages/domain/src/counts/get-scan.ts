import { defineQuery } from '../operations/define-operation';
import { getScanOrThrow, scanInputSchema } from './count-records';
import { loadReportDevices } from './report-rows';

export const getScan = defineQuery({
  permission: 'member',
  input: scanInputSchema,

  async runQuery(context, { scanId }) {
    const { id, code, result, deviceId } = await getScanOrThrow(context, scanId);
    const devices = await loadReportDevices(context, [{ deviceId }]);
    return { id, code, result, device: devices.get(deviceId) ?? null };
  },
});
