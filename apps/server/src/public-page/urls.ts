import type { FileVariant } from '@phone-shop/domain';

export function getPagePath(labelCode: string): string {
  return `/d/${labelCode}`;
}

export function getPhotoPath(labelCode: string, photoId: string, variant: FileVariant): string {
  return `${getPagePath(labelCode)}/photos/${photoId}/${variant}.jpg`;
}
