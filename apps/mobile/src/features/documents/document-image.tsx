import { isDevicePhoto, type FileVariant, type StoreDocument } from '@phone-shop/domain';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection } from '../../data';
import { useServices } from '../../services';
import { toImageUri } from './attachments';
import { buildFileRequest } from './file-transfer';
import { useIsFileOnPhone } from './upload-queue-provider';

/** Returns the file on this phone if there is one, otherwise the server's, otherwise null. */
function useImageSource(
  { id: documentId, storeId, uploadedAt }: StoreDocument,
  variant: FileVariant,
): ImageSource | null {
  const { network, uploadStorage } = useServices();
  const { token } = useConnection();
  const isOnPhone = useIsFileOnPhone(documentId);
  const localSource = useQuery({
    queryKey: ['upload', documentId],
    queryFn: async () => ({
      uri: toImageUri(fromByteArray(await uploadStorage.readFile(documentId))),
    }),
    enabled: isOnPhone,
    gcTime: 0,
  }).data;
  const remoteSource = useMemo(() => {
    const { url, headers } = buildFileRequest(network, token, { storeId, documentId }, variant);
    return { uri: url, headers };
  }, [network, token, storeId, documentId, variant]);

  return localSource ?? (uploadedAt === null ? null : remoteSource);
}

export function isViewableImage({ isAccessible, mimeType }: StoreDocument): boolean {
  return isAccessible && mimeType === 'image/jpeg';
}

interface DocumentImageProps extends Pick<ImageProps, 'accessibilityLabel' | 'onLoad' | 'onError'> {
  document: StoreDocument;
  variant: FileVariant;
}

/** Fills its parent. Only a photo of a device is cached: any other image may hold personal data. */
export const DocumentImage = memo(function DocumentImage({
  document,
  variant,
  ...imageProps
}: DocumentImageProps): ReactNode {
  const source = useImageSource(document, variant);
  return (
    source && (
      <Image
        source={source}
        recyclingKey={document.id}
        cachePolicy={isDevicePhoto(document) ? 'memory-disk' : 'none'}
        contentFit={variant === 'thumbnail' ? 'cover' : 'contain'}
        allowDownscaling={variant === 'thumbnail'}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    )
  );
});
