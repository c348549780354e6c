import { getInvertedBytes, type Bitmap } from './bitmap';
import { concatenateBytes, encodeText } from './bytes';
import { LABEL_SIZES, type LabelSize } from './label-format';

export const PRINTER_LANGUAGES = ['zpl', 'tspl'] as const;
export type PrinterLanguage = (typeof PRINTER_LANGUAGES)[number];

const LABEL_GAP_MM = 3;

function encodeZpl({ width, height, bytesPerRow, bytes }: Bitmap): Uint8Array {
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  const graphicField = `^GFA,${bytes.length},${bytes.length},${bytesPerRow},${hex.toUpperCase()}`;
  return encodeText(`^XA^PW${width}^LL${height}^LH0,0^FO0,0${graphicField}^FS^PQ1^XZ\r\n`);
}

function encodeTspl(bitmap: Bitmap, size: LabelSize): Uint8Array {
  const { widthMm, heightMm } = LABEL_SIZES[size];
  const commands = [
    `SIZE ${widthMm} mm,${heightMm} mm`,
    `GAP ${LABEL_GAP_MM} mm,0 mm`,
    'DIRECTION 0,0',
    'CLS',
    `BITMAP 0,0,${bitmap.bytesPerRow},${bitmap.height},0,`,
  ];
  return concatenateBytes(
    encodeText(commands.join('\r\n')),
    getInvertedBytes(bitmap),
    encodeText('\r\nPRINT 1,1\r\n'),
  );
}

/** A job contains only dots, so no text on the label can be interpreted as a printer command. */
export function encodePrintJob(
  bitmap: Bitmap,
  size: LabelSize,
  language: PrinterLanguage,
): Uint8Array {
  return language === 'zpl' ? encodeZpl(bitmap) : encodeTspl(bitmap, size);
}
