import { createRequire } from 'node:module';
import type { SourceModel } from './source-model';

interface AppleDevice {
  Generation: string;
  ANumber?: string | string[];
}

export function readAppleModels(): SourceModel[] {
  const source = createRequire(import.meta.url)('ios-device-list') as { devices(): AppleDevice[] };
  return source
    .devices()
    .filter((device) => /^(iPhone|iPad|Apple Watch)/.test(device.Generation))
    .map((device) => ({
      brand: 'Apple',
      // Otherwise the name of a product line would resolve to its first model.
      name: device.Generation.replace(/^(iPhone|iPad( Air| mini)?)$/, '$1 (1st generation)'),
      aliases: [device.ANumber ?? []].flat().filter(Boolean),
    }));
}
