import { expect, it } from 'vitest';
import { inferPrinterModel } from './printer-model';

it.each([
  ['ZTC ZD421-300dpi ZPL', { language: 'zpl', dpi: 300 }],
  ['TSC TE210', { language: 'tspl', dpi: 203 }],
  ['XP-470B', { language: 'tspl', dpi: 203 }],
  ['', { language: 'zpl', dpi: 203 }],
])('infers the settings of a printer named "%s"', (name, expectedModel) => {
  expect(inferPrinterModel(name)).toEqual(expectedModel);
});
