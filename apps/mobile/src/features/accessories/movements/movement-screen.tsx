import { hasSufficientStock, type AccessoryMovement } from '@phone-shop/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunMutation } from '../../../data';
import { CorrectionActions, useRunAction } from '../../../feedback';
import { useFormat } from '../../../i18n';
import { Card, DetailRow, Notice, RowGroup, Screen, ScrollBody } from '../../../ui';
import { HeadlineAmount } from '../../cash/headline-amount';
import { AccessoryListRow } from '../accessory-row';
import { MovementBoundary, type MovementProps } from './movement-boundary';
import { formatQuantityDelta } from './movement-display';

function MovementDetailRows({ movement }: { movement: AccessoryMovement }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { kind, unitPriceKurus, unitCostKurus, paymentMethod } = movement;
  return (
    <RowGroup>
      <DetailRow label={t('accessories.kind')} value={t(`accessories.kinds.${kind}`)} />
      <DetailRow
        label={t('accessories.stockChange')}
        value={formatQuantityDelta(movement.quantityDelta, formatter)}
      />
      {unitPriceKurus !== null && (
        <DetailRow
          label={t(kind === 'sale' ? 'accessories.unitPrice' : 'accessories.unitCost')}
          value={formatter.formatMoney(unitPriceKurus)}
        />
      )}
      {unitCostKurus !== null && (
        <DetailRow label={t('accessories.unitCost')} value={formatter.formatMoney(unitCostKurus)} />
      )}
      {paymentMethod !== null && (
        <DetailRow label={t('cash.paymentMethod')} value={t(`cash.methods.${paymentMethod}`)} />
      )}
      <DetailRow label={t('common.date')} value={formatter.formatDateTime(movement.createdAt)} />
      {movement.memberName !== null && (
        <DetailRow label={t('common.recordedBy')} value={movement.memberName} />
      )}
      {movement.note !== null && <DetailRow label={t('common.note')} value={movement.note} />}
    </RowGroup>
  );
}

function MovementActions({ movement, accessory }: MovementProps): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteMovement(): Promise<void> {
    await runMutation('accessoryMovements.delete', { movementId: movement.id });
    router.back();
  }

  if (movement.saleId !== null) {
    return (
      <Notice
        message={t('errors.PART_OF_SALE')}
        onPress={() => router.navigate(`/transactions/${movement.saleId}`)}
      />
    );
  }
  const confirmation = {
    title: t('accessories.deleteMovementTitle'),
    message:
      movement.paymentMethod === null
        ? t('accessories.deleteMovementMessage')
        : t('accessories.deletePaidMovementMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <CorrectionActions
      onCorrect={() => router.navigate(`/accessories/movements/${movement.id}/edit`)}
      onDelete={() =>
        runAction(deleteMovement, { confirmation, successMessage: t('common.deleted') })
      }
      deleteDisabledReason={
        hasSufficientStock(accessory, -movement.quantityDelta)
          ? null
          : t('accessories.unitsAlreadyUsed')
      }
    />
  );
}

function MovementDetails({ movement, accessory }: MovementProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { unitPriceKurus, quantityDelta, deletedAt } = movement;
  return (
    <ScrollBody>
      {deletedAt !== null && (
        <Notice
          tone="neutral"
          message={t('accessories.deletedNotice', { time: formatDateTime(deletedAt) })}
        />
      )}
      <RowGroup>
        <AccessoryListRow accessory={accessory} />
      </RowGroup>
      {unitPriceKurus !== null && (
        <Card>
          <HeadlineAmount
            label={t('accessories.total')}
            amountKurus={Math.abs(quantityDelta) * unitPriceKurus}
          />
        </Card>
      )}
      <MovementDetailRows movement={movement} />
      {deletedAt === null && <MovementActions movement={movement} accessory={accessory} />}
    </ScrollBody>
  );
}

export function MovementScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('accessories.movement')}>
      <MovementBoundary>{(props) => <MovementDetails {...props} />}</MovementBoundary>
    </Screen>
  );
}
