import { getBusinessDate, type CountSummary } from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatter } from '../../../i18n';
import { Badge, Card, Column, PendingBadge, Row, Text } from '../../../ui';
import { formatProgress, getFinishedProgress } from '../count-progress';
import { ProgressRing } from '../progress-ring';

function formatTimeRange(
  { createdAt, finishedAt }: CountSummary,
  { formatDateTime, formatTime }: Formatter,
): string {
  const endedAt = finishedAt ?? createdAt;
  return getBusinessDate(createdAt) === getBusinessDate(endedAt)
    ? `${formatDateTime(createdAt)}–${formatTime(endedAt)}`
    : `${formatDateTime(createdAt)} – ${formatDateTime(endedAt)}`;
}

export function ReportSummary({ count }: { count: CountSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const progress = getFinishedProgress(count);
  const amount = formatter.formatMoney(count.notCountedValueKurus);
  const duplicateCount = count.scanCounts.duplicate;

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing size="large" fraction={progress.fraction} />
        <Column isFlexible gap="xs">
          <Text role="heading" variant="title">
            {formatProgress(progress, formatter)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTimeRange(count, formatter)}
            {count.createdByName && `\n${count.createdByName}`}
          </Text>
          <Row gap="xs" canWrap>
            {count.notCountedValueKurus > 0 && (
              <Badge tone="danger" label={t('counts.notCountedValue', { amount })} />
            )}
            {duplicateCount > 0 && (
              <Badge tone="caution" label={t('counts.duplicates', { count: duplicateCount })} />
            )}
            {count.version === null && <PendingBadge />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
