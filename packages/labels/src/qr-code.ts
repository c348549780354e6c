import createQrMatrix from 'qrcode-generator';
import { fillRectangle, type Bitmap, type Point } from './bitmap';

const AUTOMATIC_VERSION = 0;
const QUIET_ZONE_MODULE_COUNT = 4;

/** All sizes are in dots. `size` excludes the quiet zone. */
export interface QrCode {
  matrix: ReturnType<typeof createQrMatrix>;
  moduleSize: number;
  size: number;
  quietZoneSize: number;
}

/** Returns the largest code within `maxSize` whose modules are a whole number of dots. */
export function createQrCode(url: string, maxSize: number): QrCode {
  const matrix = createQrMatrix(AUTOMATIC_VERSION, 'M');
  matrix.addData(url);
  matrix.make();
  const moduleSize = Math.floor(maxSize / matrix.getModuleCount());
  return {
    matrix,
    moduleSize,
    size: moduleSize * matrix.getModuleCount(),
    quietZoneSize: moduleSize * QUIET_ZONE_MODULE_COUNT,
  };
}

export function drawQrCode(bitmap: Bitmap, { matrix, moduleSize }: QrCode, origin: Point): void {
  const moduleCount = matrix.getModuleCount();
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (matrix.isDark(row, column)) {
        const x = origin.x + column * moduleSize;
        const y = origin.y + row * moduleSize;
        fillRectangle(bitmap, { x, y, width: moduleSize, height: moduleSize });
      }
    }
  }
}
