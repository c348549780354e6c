import type { DeviceRow } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { Column, PendingBadge, Row, Text } from '../../../ui';
import { DeviceThumbnail } from '../../documents/device-thumbnail';
import { RegistryBadge } from '../../registry/registry-badge';
import { DeviceStatusBadge } from '../device-status-badge';
import { formatSpecifications } from '../device-text';

export function DeviceHeader({ device }: { device: DeviceRow }): ReactNode {
  return (
    <Row gap="lg">
      <DeviceThumbnail device={device} size={84} background="surface" />
      <Column isFlexible gap="xs">
        <Column>
          {device.brand !== null && (
            <Text variant="caption" color="textMuted">
              {device.brand}
            </Text>
          )}
          <Text role="heading" variant="title">
            {device.modelText}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatSpecifications(device)}
          </Text>
        </Column>
        <Row gap="xs" canWrap>
          <DeviceStatusBadge status={device.status} />
          <RegistryBadge status={device.registryStatus} />
          {device.version === null && <PendingBadge />}
        </Row>
      </Column>
    </Row>
  );
}
