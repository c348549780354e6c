import type { Accessory } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import {
  Column,
  IconCircle,
  PendingBadge,
  Row,
  RowFrame,
  sizes,
  Text,
  useIsCompact,
  type RowFrameProps,
} from '../../ui';
import { getAccessoryIcon } from './accessory-icon';
import { LowStockBadge } from './low-stock-badge';

export function AccessoryListRow({
  accessory,
  ...frameProps
}: RowFrameProps & { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormat();
  const isCompact = useIsCompact();
  const price = accessory.salePriceKurus !== null && (
    <Text variant="bodyStrong" isTabular>
      {formatMoney(accessory.salePriceKurus)}
    </Text>
  );
  return (
    <RowFrame
      minHeight={sizes.row}
      leading={<IconCircle icon={getAccessoryIcon(accessory.name)} tone="accent" />}
      {...frameProps}
    >
      <Column isFlexible gap="xs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {accessory.name}
        </Text>
        <Row gap="sm" canWrap>
          {isCompact && price}
          {accessory.quantity !== 0 && (
            <Text variant="caption" color="textMuted">
              {t('accessories.quantityInStock', { quantity: formatCount(accessory.quantity) })}
            </Text>
          )}
          <LowStockBadge accessory={accessory} />
          {accessory.version === null && <PendingBadge />}
        </Row>
      </Column>
      {!isCompact && price}
    </RowFrame>
  );
}
