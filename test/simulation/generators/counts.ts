import { getLabelUrl } from '@phone-shop/test/count-factories';
import { pickImei } from './devices';
import type { GeneratorContext, Generators } from './generator-context';

const ACTIVE_COUNT = "status in ('open', 'paused')";

async function pickActiveCount({ pickRow }: GeneratorContext) {
  const count = await pickRow('stockCount', ACTIVE_COUNT);
  return count && { countId: count.id };
}

export const countGenerators: Generators = {
  'counts.pause': pickActiveCount,
  'counts.resume': pickActiveCount,
  'counts.finish': pickActiveCount,
  'counts.cancel': pickActiveCount,

  async 'counts.start'(context) {
    const activeCount = await pickActiveCount(context);
    return activeCount ? undefined : { countId: context.createId(), canMerge: true };
  },

  async 'counts.scan'(context) {
    const { pickRow, pickItem, createId } = context;
    // A scanner can still be open when another phone finishes its count.
    const count =
      (await pickRow('stockCount', ACTIVE_COUNT)) ??
      (await pickRow('stockCount', "status = 'finished'"));
    const device = await pickRow('device');
    const deviceCodes = device ? [getLabelUrl(device), device.imei] : [];
    const code = pickItem([...deviceCodes, pickImei(context)]);
    return count && { scanId: createId(), countId: count.id, code };
  },

  async 'counts.undoScan'({ pickRow }) {
    const scan = await pickRow('countScan');
    return scan && { scanId: scan.id };
  },
};
