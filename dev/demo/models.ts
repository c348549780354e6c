import type { ColourKey, DeviceType } from '@phone-shop/domain';

export interface DemoModel {
  brand: string;
  modelText: string;
  type: DeviceType;
  storageGb: number | null;
  /** A typical second-hand cost. */
  costLira: number;
  colours: ColourKey[];
}

const MODEL_ROWS: [string, string, DeviceType, number | null, number, ColourKey[]][] = [
  ['Apple', 'iPhone 11', 'phone', 64, 11_500, ['red', 'black', 'white']],
  ['Apple', 'iPhone 12', 'phone', 128, 16_500, ['navy', 'green', 'black']],
  ['Apple', 'iPhone 13', 'phone', 128, 21_500, ['pink', 'blue', 'black']],
  ['Apple', 'iPhone 14', 'phone', 128, 27_000, ['purple', 'yellow', 'white']],
  ['Apple', 'iPhone 14 Pro Max', 'phone', 256, 44_000, ['purple', 'gold']],
  ['Apple', 'iPhone 15', 'phone', 128, 35_000, ['blue', 'pink', 'black']],
  ['Apple', 'iPhone 15 Pro', 'phone', 256, 52_000, ['titanium', 'navy']],
  ['Samsung', 'Galaxy A34 5G', 'phone', 128, 7000, ['silver', 'purple']],
  ['Samsung', 'Galaxy A54 5G', 'phone', 128, 9500, ['green', 'black']],
  ['Samsung', 'Galaxy S23', 'phone', 256, 21_000, ['cream', 'green']],
  ['Samsung', 'Galaxy S23 Ultra', 'phone', 512, 34_500, ['black', 'cream']],
  ['Redmi', 'Redmi Note 12', 'phone', 128, 5200, ['blue', 'grey']],
  ['Redmi', 'Redmi Note 13 Pro', 'phone', 256, 10_200, ['blue', 'purple']],
  ['Poco', 'Poco X5 Pro 5G', 'phone', 256, 8800, ['yellow', 'black']],
  ['Oppo', 'Reno11 F 5G', 'phone', 256, 11_000, ['green', 'blue']],
  ['Samsung', 'Galaxy Tab S9', 'tablet', 128, 15_500, ['grey', 'cream']],
  ['Apple', 'Apple Watch Series 8', 'smart', null, 7500, ['black', 'red']],
];

export const DEMO_MODELS: DemoModel[] = MODEL_ROWS.map(
  ([brand, modelText, type, storageGb, costLira, colours]) => ({
    brand,
    modelText,
    type,
    storageGb,
    costLira,
    colours,
  }),
);
