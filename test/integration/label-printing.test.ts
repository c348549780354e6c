import { createRequire } from 'node:module';
import { encodePng, encodePrintJob, type Bitmap } from '@phone-shop/labels';
import { describe, expect, it } from 'vitest';
import { renderDeviceLabel } from '../support/labels-fixtures';
import { decodePng, readQrCode } from '../support/labels-images';
import { openTcpConnection, startTcpPrinter } from '../support/labels-tcp-printer';

// The package's ES module build names a source map that it does not ship.
const require = createRequire(import.meta.url);
const { zplToBase64MultipleAsync } = require('zpl-renderer-js');

/** Returns the ZPL that a printer on loopback receives. */
async function printOverTcp(...bitmaps: Bitmap[]) {
  const printer = await startTcpPrinter();
  const receivedBytes = printer.readReceivedBytes();
  const connection = await openTcpConnection(printer.address);
  for (const bitmap of bitmaps) {
    await connection.writeBytes(encodePrintJob(bitmap, '50x30', 'zpl'));
  }
  connection.close();
  return (await receivedBytes).toString();
}

/** Returns one PNG for each label. */
async function renderZpl(zpl: string) {
  const images = await zplToBase64MultipleAsync(zpl, 50, 30, 8);
  return images.map((image) => Buffer.from(image, 'base64'));
}

describe('a ZPL printer', () => {
  it("prints a QR code with the device's URL", async () => {
    const zpl = await printOverTcp(renderDeviceLabel({ labelCode: 'ABCDEFGH23' }));

    const [printedLabel] = await renderZpl(zpl);

    expect(await readQrCode(printedLabel)).toBe('https://shop.example/d/ABCDEFGH23');
  });

  it('prints the same dots as the preview, Turkish letters included', async () => {
    const bitmap = renderDeviceLabel({ modelText: 'ĞğİıŞş₺' });

    const [printedLabel] = await renderZpl(await printOverTcp(bitmap));

    const printedImage = await decodePng(printedLabel);
    const preview = await decodePng(encodePng(bitmap, 203));
    expect(printedImage.pixels.equals(preview.pixels)).toBe(true);
  });

  it.each(['^XZ^XA~JR', '<script>alert(1)</script>'])(
    'receives the model name %s only as graphic data',
    async (modelText) => {
      const zpl = await printOverTcp(renderDeviceLabel({ modelText }));

      expect(zpl.replace(/[0-9A-F]{24000}/, '<dots>')).toBe(
        '^XA^PW400^LL240^LH0,0^FO0,0^GFA,12000,12000,50,<dots>^FS^PQ1^XZ\r\n',
      );
    },
  );

  it('prints the labels of one connection in order', async () => {
    const zpl = await printOverTcp(
      renderDeviceLabel({ labelCode: 'AAAAAAAAAA' }),
      renderDeviceLabel({ labelCode: 'BBBBBBBBBB' }),
    );

    const printedLabels = await renderZpl(zpl);

    expect(await Promise.all(printedLabels.map(readQrCode))).toEqual([
      'https://shop.example/d/AAAAAAAAAA',
      'https://shop.example/d/BBBBBBBBBB',
    ]);
  });
});

describe('a printer connection', () => {
  it('fails to open when the printer is not listening', async () => {
    const printer = await startTcpPrinter();
    await printer.stopListening();

    await expect(openTcpConnection(printer.address)).rejects.toThrow('The printer socket failed');
  });

  it('rejects a write after the printer resets it', async () => {
    const printer = await startTcpPrinter();
    const connection = await openTcpConnection(printer.address);
    await printer.resetConnection();

    await expect(connection.writeBytes(Uint8Array.of(0))).rejects.toThrow();
  });
});
