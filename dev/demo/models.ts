import { getCatalogModel } from '@phone-shop/catalog';
import type { ColourKey, DeviceType } from '@phone-shop/domain';

export interface DemoModel {
  catalogModelId: string;
  brand: string;
  modelText: string;
  type: DeviceType;
  storageGb: number | null;
  /** A typical second-hand cost. */
  costLira: number;
  colours: ColourKey[];
}

const MODEL_ROWS: [string, number | null, number, ColourKey[]][] = [
  ['apple-iphone-11', 64, 11_500, ['red', 'black', 'white']],
  ['apple-iphone-12', 128, 16_500, ['navy', 'green', 'black']],
  ['apple-iphone-13', 128, 21_500, ['pink', 'blue', 'black']],
  ['apple-iphone-14', 128, 27_000, ['purple', 'yellow', 'white']],
  ['apple-iphone-14-pro-max', 256, 44_000, ['purple', 'gold']],
  ['apple-iphone-15', 128, 35_000, ['blue', 'pink', 'black']],
  ['apple-iphone-15-pro', 256, 52_000, ['titanium', 'navy']],
  ['samsung-galaxy-a34-5g', 128, 7000, ['silver', 'purple']],
  ['samsung-galaxy-a54-5g', 128, 9500, ['green', 'black']],
  ['samsung-galaxy-s23', 256, 21_000, ['cream', 'green']],
  ['samsung-galaxy-s23-ultra', 512, 34_500, ['black', 'cream']],
  ['redmi-note-12', 128, 5200, ['blue', 'grey']],
  ['redmi-note-13-pro', 256, 10_200, ['blue', 'purple']],
  ['poco-x5-pro-5g', 256, 8800, ['yellow', 'black']],
  ['oppo-reno-11-f-5g', 256, 11_000, ['green', 'blue']],
  ['samsung-galaxy-tab-s9', 128, 15_500, ['grey', 'cream']],
  ['apple-watch-series-8', null, 7500, ['black', 'red']],
];

export const DEMO_MODELS: DemoModel[] = MODEL_ROWS.map(
  ([catalogModelId, storageGb, costLira, colours]) => {
    const catalogModel = getCatalogModel(catalogModelId);
    if (!catalogModel) {
      throw new Error(`catalogModelId=${catalogModelId} is not in the catalog`);
    }
    const { brand, model, type } = catalogModel;
    return { catalogModelId, brand, modelText: model, type, storageGb, costLira, colours };
  },
);
