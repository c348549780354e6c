import { expect, it } from 'vitest';
import { encodePrintJob } from './print-job';

const BITMAP = { width: 10, height: 2, bytesPerRow: 2, bytes: Uint8Array.of(0xf0, 0, 0, 0xc0) };

it('encodes ZPL as hexadecimal rows in which 1 is black', () => {
  const job = Buffer.from(encodePrintJob(BITMAP, '50x30', 'zpl'));

  expect(job.toString()).toBe('^XA^PW10^LL2^LH0,0^FO0,0^GFA,4,4,2,F00000C0^FS^PQ1^XZ\r\n');
});

it('encodes TSPL as binary rows in which 0 is black', () => {
  const job = Buffer.from(encodePrintJob(BITMAP, '50x30', 'tspl'));

  expect(job.toString('latin1').split('\r\n')).toEqual([
    'SIZE 50 mm,30 mm',
    'GAP 3 mm,0 mm',
    'DIRECTION 0,0',
    'CLS',
    'BITMAP 0,0,2,2,0,\x0f\xff\xff\x3f',
    'PRINT 1,1',
    '',
  ]);
});
