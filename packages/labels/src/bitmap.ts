/** One bit per printer dot. Rows run top-down, the high bit is the leftmost dot, and 1 is black. */
export interface Bitmap {
  width: number;
  height: number;
  bytesPerRow: number;
  bytes: Uint8Array;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export function createBitmap(width: number, height: number): Bitmap {
  const bytesPerRow = Math.ceil(width / 8);
  return { width, height, bytesPerRow, bytes: new Uint8Array(bytesPerRow * height) };
}

/** `rectangle` has integer coordinates, and is clipped to `bitmap`. */
export function fillRectangle(bitmap: Bitmap, rectangle: Rectangle): void {
  const { bytes, bytesPerRow } = bitmap;
  const endX = Math.min(bitmap.width, rectangle.x + rectangle.width);
  const endY = Math.min(bitmap.height, rectangle.y + rectangle.height);
  for (let y = Math.max(0, rectangle.y); y < endY; y++) {
    for (let x = Math.max(0, rectangle.x); x < endX; x++) {
      const byteIndex = y * bytesPerRow + Math.floor(x / 8);
      bytes[byteIndex] = (bytes[byteIndex] ?? 0) | (0x80 >> (x % 8));
    }
  }
}

/** Returns the rows for a format in which 0 is black. */
export function getInvertedBytes(bitmap: Bitmap): Uint8Array {
  return bitmap.bytes.map((byte) => ~byte);
}
