import { buildLabelContent, font, renderDeviceLabel } from '@phone-shop/test/labels-fixtures';
import { measureMargin, readQrCode } from '@phone-shop/test/labels-images';
import { describe, expect, it } from 'vitest';
import { encodePng } from './encode-png';
import { DOTS_PER_MM, LABEL_SIZE_NAMES, PRINTER_DPIS } from './label-format';
import { renderLabel } from './render-label';

const FORMATS = LABEL_SIZE_NAMES.flatMap((size) => PRINTER_DPIS.map((dpi) => ({ size, dpi })));
const LONG_URL = 'https://stok.oz-guneydogu-anadolu-iletisim.example/d/7KQ2M9XWPA';
const EXTREME_DEVICE = {
  brand: 'Samsung',
  modelText: 'Galaxy Z Fold Özel Üretim Çift Hatlı Koleksiyon Sürümü Ultra',
  condition: 'refurbished',
  listPriceKurus: 999_999_999,
} as const;

describe.each(FORMATS)('a $size mm label at $dpi dpi', (format) => {
  it('has a readable QR code beside the longest name and price', async () => {
    const png = encodePng(renderDeviceLabel(EXTREME_DEVICE, format), format.dpi);

    expect(await readQrCode(png)).toBe('https://shop.example/d/7KQ2M9XWPA');
  });

  it('has a readable QR code for a long public URL', async () => {
    const bitmap = renderLabel({ ...buildLabelContent(), qrText: LONG_URL }, format, font);

    expect(await readQrCode(encodePng(bitmap, format.dpi))).toBe(LONG_URL);
  });

  it.each([
    ['the longest name and price', EXTREME_DEVICE],
    ['no price', { ...EXTREME_DEVICE, listPriceKurus: null }],
    ['a name without spaces', { modelText: 'W'.repeat(60) }],
  ])('keeps a margin of 1 mm with %s', async (_description, device) => {
    const png = encodePng(renderDeviceLabel(device, format), format.dpi);

    expect(await measureMargin(png)).toBeGreaterThanOrEqual(DOTS_PER_MM[format.dpi]);
  });
});
