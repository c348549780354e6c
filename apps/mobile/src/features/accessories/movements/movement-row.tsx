import type { AccessoryMovement } from '@phone-shop/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../../i18n';
import { IconCircle, ListRow } from '../../../ui';
import { formatQuantityDelta, MOVEMENT_ICONS } from './movement-display';

/** A line of a device sale opens that sale, which is the only place where it can be changed. */
function getMovementRoute({ id, saleId, deletedAt }: AccessoryMovement): string {
  return saleId !== null && deletedAt === null
    ? `/transactions/${saleId}`
    : `/accessories/movements/${id}`;
}

export const MovementRow = memo(function MovementRow({
  movement,
}: {
  movement: AccessoryMovement;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { kind, unitPriceKurus, paymentMethod } = movement;
  const isDeleted = movement.deletedAt !== null;
  const isIncrease = movement.quantityDelta > 0 && !isDeleted;
  return (
    <ListRow
      leading={<IconCircle icon={MOVEMENT_ICONS[kind]} tone={isIncrease ? 'success' : 'neutral'} />}
      title={t(`accessories.kinds.${kind}`)}
      subtitle={joinDetails(
        unitPriceKurus !== null &&
          t('accessories.priceEach', { price: formatter.formatMoney(unitPriceKurus) }),
        paymentMethod && t(`cash.methods.${paymentMethod}`),
        movement.saleId !== null && t('accessories.withDeviceSale'),
        movement.note,
      )}
      value={formatQuantityDelta(movement.quantityDelta, formatter)}
      valueColor={isIncrease ? 'success' : 'text'}
      caption={isDeleted ? t('common.deleted') : formatter.formatDateTime(movement.createdAt)}
      isPending={movement.version === null}
      isStruckThrough={isDeleted}
      onPress={() => router.navigate(getMovementRoute(movement))}
    />
  );
});
