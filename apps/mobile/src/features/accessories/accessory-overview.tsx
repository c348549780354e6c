import { ACCESSORY_TRADE_KINDS, type Accessory } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission } from '../../data';
import { useFormat } from '../../i18n';
import {
  ActionTile,
  ActionTileRow,
  Card,
  Column,
  Divider,
  IconCircle,
  PendingBadge,
  Row,
  Statistic,
  StatisticRow,
  Text,
} from '../../ui';
import { getAccessoryIcon } from './accessory-icon';
import { openNewMovement } from './accessory-routes';
import { LowStockBadge } from './low-stock-badge';
import { MOVEMENT_ICONS } from './movements/movement-display';

function AccessoryHeader({ accessory }: { accessory: Accessory }): ReactNode {
  return (
    <Row gap="lg">
      <IconCircle icon={getAccessoryIcon(accessory.name)} tone="accent" size={64} />
      <Column isFlexible>
        <Text role="heading" variant="title">
          {accessory.name}
        </Text>
        {accessory.sku !== null && (
          <Text variant="caption" color="textMuted" isTabular selectable>
            {accessory.sku}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function PriceStatistics({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormat();
  const canViewFinance = useHasPermission('viewFinance');
  const { salePriceKurus, costPriceKurus } = accessory;
  return (
    <StatisticRow>
      <Statistic
        label={t('accessories.salePrice')}
        value={salePriceKurus === null ? t('common.notSet') : formatMoney(salePriceKurus)}
        valueColor={salePriceKurus === null ? 'textMuted' : 'text'}
      />
      {costPriceKurus !== null && (
        <Statistic label={t('accessories.unitCost')} value={formatMoney(costPriceKurus)} />
      )}
      {canViewFinance && salePriceKurus !== null && costPriceKurus !== null && (
        <Statistic
          label={t('accessories.margin')}
          value={formatSignedMoney(salePriceKurus - costPriceKurus)}
          valueColor={salePriceKurus < costPriceKurus ? 'danger' : 'success'}
        />
      )}
    </StatisticRow>
  );
}

function StockCard({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  const quantity = useFormat().formatCount(accessory.quantity);
  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <Column accessible role="group" aria-label={`${t('accessories.inStock')}: ${quantity}`}>
          <Text variant="caption" color="textMuted">
            {t('accessories.inStock')}
          </Text>
          <Text variant="display">{quantity}</Text>
        </Column>
        <Row gap="xs">
          <LowStockBadge accessory={accessory} />
          {accessory.version === null && <PendingBadge />}
        </Row>
      </Row>
      <Divider />
      <PriceStatistics accessory={accessory} />
    </Card>
  );
}

export function AccessoryOverview({ accessory }: { accessory: Accessory }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AccessoryHeader accessory={accessory} />
      <StockCard accessory={accessory} />
      <ActionTileRow>
        {ACCESSORY_TRADE_KINDS.map((kind) => (
          <ActionTile
            key={kind}
            icon={MOVEMENT_ICONS[kind]}
            label={t(`accessories.kinds.${kind}`)}
            onPress={() => openNewMovement(accessory.id, kind)}
          />
        ))}
        <ActionTile
          icon={MOVEMENT_ICONS.correction}
          label={t('accessories.kinds.correction')}
          onPress={() => router.navigate(`/accessories/${accessory.id}/correct`)}
        />
      </ActionTileRow>
    </>
  );
}
