import { getStockLevel, type Accessory } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';

/** Renders nothing while the quantity is above the accessory's threshold. */
export function LowStockBadge({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const level = getStockLevel(accessory);
  if (level === 'in_stock') {
    return null;
  }
  return (
    <Badge
      label={t(`accessories.stockLevels.${level}`)}
      tone={level === 'low' ? 'warning' : 'danger'}
    />
  );
}
