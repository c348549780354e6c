import type { DeviceRow } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalQuery } from '../../data';
import { DeviceIllustration, type ColorName } from '../../ui';
import { DocumentImage } from './document-image';

interface DeviceThumbnailProps {
  device: Pick<DeviceRow, 'id' | 'type' | 'colour'>;
  size?: number;
  background?: ColorName;
}

/** The photo covers the drawing, which therefore also shows while the photo cannot be loaded. */
export function DeviceThumbnail({
  device,
  size = 44,
  background,
}: DeviceThumbnailProps): ReactNode {
  const photo = useLocalQuery('documents.getCoverPhoto', { deviceId: device.id }).data;
  return (
    <View aria-hidden style={{ borderRadius: size / 4, overflow: 'hidden' }}>
      <DeviceIllustration
        type={device.type}
        colour={device.colour}
        size={size}
        background={background}
      />
      {photo && <DocumentImage document={photo} variant="thumbnail" />}
    </View>
  );
}
