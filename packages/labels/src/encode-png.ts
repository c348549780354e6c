import crc32 from 'crc-32';
import { zlibSync } from 'fflate';
import { getInvertedBytes, type Bitmap } from './bitmap';
import { concatenateBytes, encodeText } from './bytes';
import { DOTS_PER_MM, type PrinterDpi } from './label-format';

// fast-png cannot replace this module: importing it constructs a Latin-1 TextDecoder, and Expo's
// TextDecoder throws for every encoding except UTF-8.

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Bit depth 1, grayscale, deflate, the standard filter method, no interlacing. */
const PIXEL_FORMAT = Uint8Array.of(1, 0, 0, 0, 0);
const UNIT_METER = Uint8Array.of(1);
const FILTER_NONE = Uint8Array.of(0);

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, ...fields: Uint8Array[]): Uint8Array {
  const data = concatenateBytes(...fields);
  const body = concatenateBytes(encodeText(type), data);
  return concatenateBytes(encodeUint32(data.length), body, encodeUint32(crc32.buf(body)));
}

function encodeScanlines(bitmap: Bitmap): Uint8Array {
  const { height, bytesPerRow } = bitmap;
  const bytes = getInvertedBytes(bitmap);
  const scanlines = Array.from({ length: height }, (_, y) =>
    concatenateBytes(FILTER_NONE, bytes.subarray(y * bytesPerRow, (y + 1) * bytesPerRow)),
  );
  return concatenateBytes(...scanlines);
}

/** The file records `dpi`, so that another app can print it at the label's physical size. */
export function encodePng(bitmap: Bitmap, dpi: PrinterDpi): Uint8Array {
  const dotsPerMeter = encodeUint32(Math.round(DOTS_PER_MM[dpi] * 1000));
  return concatenateBytes(
    SIGNATURE,
    encodeChunk('IHDR', encodeUint32(bitmap.width), encodeUint32(bitmap.height), PIXEL_FORMAT),
    encodeChunk('pHYs', dotsPerMeter, dotsPerMeter, UNIT_METER),
    encodeChunk('IDAT', zlibSync(encodeScanlines(bitmap))),
    encodeChunk('IEND'),
  );
}
