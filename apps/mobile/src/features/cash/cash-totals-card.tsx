import { PAYMENT_METHODS, type CashSummary } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n';
import { Card, Column, Divider, Row, Statistic, StatisticRow, Text } from '../../ui';

export function CashTotalsCard({ summary }: { summary: CashSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormat();
  return (
    <Card>
      <StatisticRow>
        <Statistic
          label={t('cash.in')}
          value={formatMoney(summary.incomeKurus)}
          valueColor="success"
        />
        <Statistic label={t('cash.out')} value={formatMoney(summary.expenseKurus)} />
        <Statistic label={t('cash.net')} value={formatMoney(summary.netKurus)} />
      </StatisticRow>
      <Divider />
      <Column gap="xs">
        {PAYMENT_METHODS.map((method) => (
          <Row key={method} accessible justify="space-between" canWrap>
            <Text color="textMuted">{t(`cash.methods.${method}`)}</Text>
            <Text variant="bodyMedium" isTabular>
              {formatSignedMoney(summary.byPaymentMethod[method].netKurus)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
