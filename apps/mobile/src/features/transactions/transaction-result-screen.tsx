import { router, useLocalSearchParams } from 'expo-router';
import CheckIcon from 'lucide-react-native/icons/check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getErrorCode } from '../../api';
import { useLocalQuery } from '../../data';
import { QueryBoundary } from '../../feedback';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import {
  ActionTileRow,
  ANIMATION_DURATION_MS,
  Button,
  Column,
  EmptyState,
  IconCircle,
  Screen,
  ScrollBody,
  spacing,
  Text,
} from '../../ui';
import { LabelActionTiles } from '../labels/label-action-tiles';
import { TransactionPaperwork } from '../paperwork/transaction-paperwork';
import { ConnectionBanner } from '../sync/sync-banner';
import { TransactionSummary, type Transaction } from './transaction-summary';

function ResultHeader({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { playHaptic } = useServices();
  useEffect(() => {
    playHaptic('success');
  }, [playHaptic]);
  return (
    <Column align="center" gap="md" style={{ paddingBottom: spacing.md }}>
      <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)}>
        <IconCircle icon={CheckIcon} tone="success" size={72} />
      </Animated.View>
      <Column align="center">
        <Text role="heading" variant="headline" color="textMuted">
          {transaction.kind === 'sale' ? t('sales.saved') : t('purchases.saved')}
        </Text>
        {transaction.priceKurus !== null && (
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {formatMoney(transaction.priceKurus)}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function TransactionResult({ transaction }: { transaction: Transaction }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={() => router.back()} />}>
      <ResultHeader transaction={transaction} />
      <ConnectionBanner />
      {transaction.kind === 'purchase' && (
        <ActionTileRow>
          <LabelActionTiles device={transaction.device} />
        </ActionTileRow>
      )}
      <TransactionSummary transaction={transaction} />
      <TransactionPaperwork transaction={transaction} />
    </ScrollBody>
  );
}

/** The pending transaction was removed from the replica because the server rejected it. */
function RejectedResult(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState
        icon={TriangleAlertIcon}
        tone="danger"
        title={t('transactions.rejectedTitle')}
        message={t('transactions.rejectedMessage')}
        action={{
          label: t('transactions.seeReason'),
          onPress: () => router.replace('/needs-attention'),
        }}
      />
    </ScrollBody>
  );
}

export function TransactionResultScreen(): ReactNode {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  const query = useLocalQuery('transactions.get', { transactionId });
  const isRejected = query.isError && getErrorCode(query.error) === 'NOT_FOUND';
  return (
    <Screen title="">
      {isRejected ? (
        <RejectedResult />
      ) : (
        <QueryBoundary query={query}>
          {(transaction) => <TransactionResult transaction={transaction} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
