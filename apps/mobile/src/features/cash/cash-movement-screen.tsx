import type { CashMovement } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRunMutation } from '../../data';
import { CorrectionActions, QueryBoundary, useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import { Card, DetailRow, Notice, PendingBadge, Row, RowGroup, Screen, ScrollBody } from '../../ui';
import { HeadlineAmount } from './headline-amount';

function ManualEntryActions({ movementId }: { movementId: string }): ReactNode {
  const { t } = useTranslation();
  const runMutation = useRunMutation();
  const runAction = useRunAction();

  async function deleteEntry(): Promise<void> {
    await runMutation('cash.delete', { movementId });
    router.back();
  }

  const confirmation = {
    title: t('cash.deleteTitle'),
    message: t('cash.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <CorrectionActions
      onCorrect={() => router.navigate(`/cash/${movementId}/edit`)}
      onDelete={() => runAction(deleteEntry, { confirmation, successMessage: t('common.deleted') })}
    />
  );
}

function CashMovementDetails({ movement }: { movement: CashMovement }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  return (
    <ScrollBody>
      {movement.reversedAt !== null && (
        <Notice
          tone="neutral"
          message={t('cash.reversedNotice', { time: formatDateTime(movement.reversedAt) })}
        />
      )}
      <Card>
        <HeadlineAmount
          label={t(`cash.categories.${movement.category}`)}
          amountKurus={movement.direction === 'in' ? movement.amountKurus : -movement.amountKurus}
        />
        {movement.version === null && (
          <Row>
            <PendingBadge />
          </Row>
        )}
      </Card>
      <RowGroup>
        {movement.modelText !== null && (
          <DetailRow label={t('devices.device')} value={movement.modelText} />
        )}
        {movement.note !== null && <DetailRow label={t('common.note')} value={movement.note} />}
        <DetailRow
          label={t('cash.paymentMethod')}
          value={t(`cash.methods.${movement.paymentMethod}`)}
        />
        <DetailRow label={t('common.date')} value={formatDateTime(movement.createdAt)} />
        {movement.memberName !== null && (
          <DetailRow label={t('common.recordedBy')} value={movement.memberName} />
        )}
      </RowGroup>
      {movement.sourceId === null && movement.reversedAt === null && (
        <ManualEntryActions movementId={movement.id} />
      )}
    </ScrollBody>
  );
}

export function CashMovementScreen(): ReactNode {
  const { t } = useTranslation();
  const { movementId } = useLocalSearchParams<{ movementId: string }>();
  const query = useLocalQuery('cash.get', { movementId });
  return (
    <Screen title={t('cash.movement')}>
      <QueryBoundary query={query}>
        {(movement) => <CashMovementDetails movement={movement} />}
      </QueryBoundary>
    </Screen>
  );
}
