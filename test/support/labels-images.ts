import jsQR from 'jsqr';
import sharp from 'sharp';

/** Returns RGBA pixels. */
export async function decodePng(pngBytes: Uint8Array) {
  const { data, info } = await sharp(pngBytes)
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function readQrCode(pngBytes: Uint8Array) {
  const { pixels, width, height } = await decodePng(pngBytes);
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}

/** Returns the smallest distance, in pixels, between a black pixel and an edge of the image. */
export async function measureMargin(pngBytes: Uint8Array) {
  const { pixels, width, height } = await decodePng(pngBytes);
  let margin = Infinity;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * 4] === 0) {
        margin = Math.min(margin, x, y, width - 1 - x, height - 1 - y);
      }
    }
  }
  return margin;
}
