import type { CountSummary } from '@phone-shop/domain';
import { router } from 'expo-router';
import PauseIcon from 'lucide-react-native/icons/pause';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { joinDetails, useFormat } from '../../i18n';
import { Badge, Button, Card, Column, ProgressBar, Row, Text } from '../../ui';
import { formatProgress } from './count-progress';
import { useActiveProgress } from './use-active-progress';

export function ActiveCountCard({ count }: { count: CountSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const canCancel = useHasPermission('manageCounts');
  const progress = useActiveProgress(count);

  async function resumeCount(): Promise<void> {
    if (count.status === 'paused') {
      await runMutation('counts.resume', { countId: count.id });
    }
    router.navigate(`/counts/${count.id}`);
  }

  function cancelCount(): Promise<void> {
    return runAction(() => runMutation('counts.cancel', { countId: count.id }), {
      successMessage: t('counts.cancelled'),
      confirmation: {
        title: t('counts.cancelTitle'),
        message: t('counts.cancelMessage'),
        confirmLabel: t('counts.cancel'),
        cancelLabel: t('counts.keepCount'),
        isDestructive: true,
      },
    });
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        {count.status === 'paused' ? (
          <Badge label={t('counts.paused')} tone="caution" icon={PauseIcon} />
        ) : (
          <Badge label={t('counts.inProgress')} tone="accent" icon={ScanLineIcon} />
        )}
        <Text variant="caption" color="textMuted">
          {joinDetails(formatter.formatDateTime(count.createdAt), count.createdByName)}
        </Text>
      </Row>
      {progress && (
        <Column gap="sm">
          <Text role="heading" variant="title">
            {formatProgress(progress, formatter)}
          </Text>
          <ProgressBar label={t('counts.title')} fraction={progress.fraction} color="success" />
          {count.lastCountedAt !== null && (
            <Text variant="caption" color="textMuted">
              {t('counts.lastCounted', { time: formatter.formatDateTime(count.lastCountedAt) })}
            </Text>
          )}
        </Column>
      )}
      <Column gap="sm">
        <Button label={t('counts.resume')} onPress={() => runAction(resumeCount)} />
        {canCancel && (
          <Button variant="secondary" label={t('counts.cancel')} onPress={cancelCount} />
        )}
      </Column>
    </Card>
  );
}
