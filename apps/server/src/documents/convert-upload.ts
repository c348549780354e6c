import { DomainError, MAX_IMAGE_SIDE_PIXELS, type DocumentMimeType } from '@phone-shop/domain';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_SIDE_PIXELS = 400;
const JPEG_QUALITY = 82;

const ACCEPTED_MIME_TYPES: Record<DocumentMimeType, string[]> = {
  'image/jpeg': ['image/jpeg', 'image/png', 'image/webp'],
  'application/pdf': ['application/pdf'],
};

interface ConvertedUpload {
  file: Buffer;
  thumbnail: Buffer | null;
}

function throwDecodingError(cause: unknown): never {
  throw new DomainError('UNSUPPORTED_FILE_TYPE', 'The file cannot be decoded', { cause });
}

// sharp writes no metadata, so the EXIF orientation is applied to the pixels first.
function encodeJpeg(image: Buffer, maxSidePixels: number): Promise<Buffer> {
  return sharp(image, { failOn: 'error' })
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwDecodingError);
}

async function convertImage(image: Buffer): Promise<ConvertedUpload> {
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new DomainError(
      'IMAGE_TOO_LARGE',
      `width=${width} by height=${height} exceeds ${MAX_INPUT_PIXEL_COUNT} pixels`,
    );
  }
  const file = await encodeJpeg(image, MAX_IMAGE_SIDE_PIXELS);
  return { file, thumbnail: await encodeJpeg(file, THUMBNAIL_SIDE_PIXELS) };
}

/** Checks the type of `content` by its signature, and returns the variants to store. */
export async function convertUpload(
  content: Buffer,
  mimeType: DocumentMimeType,
): Promise<ConvertedUpload> {
  const fileType = await fileTypeFromBuffer(content).catch(throwDecodingError);
  const detectedMimeType = fileType?.mime ?? 'unknown';
  if (!ACCEPTED_MIME_TYPES[mimeType].includes(detectedMimeType)) {
    throw new DomainError(
      'UNSUPPORTED_FILE_TYPE',
      `detectedMimeType=${detectedMimeType} is not accepted for mimeType=${mimeType}`,
    );
  }
  return mimeType === 'image/jpeg' ? convertImage(content) : { file: content, thumbnail: null };
}
