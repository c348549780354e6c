import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useRunMutation } from '../../../data';
import { useRunAction } from '../../../feedback';
import { useFormat } from '../../../i18n';
import { Button, Row } from '../../../ui';

interface CountActionsProps {
  countId: string;
  remainingCount: number;
}

export function CountActions({ countId, remainingCount }: CountActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const canFinish = useHasPermission('manageCounts');

  async function pauseCount(): Promise<void> {
    await runMutation('counts.pause', { countId });
    router.dismissTo('/scan');
  }

  function finishCount(): Promise<void> {
    const message =
      remainingCount > 0
        ? t('counts.finishMessage', { count: remainingCount, value: formatCount(remainingCount) })
        : t('counts.finishCompleteMessage');
    return runAction(() => runMutation('counts.finish', { countId }), {
      confirmation: {
        title: t('counts.finishTitle'),
        message,
        confirmLabel: t('counts.confirmFinish'),
        cancelLabel: t('counts.keepCounting'),
      },
    });
  }

  return (
    <Row gap="md">
      <Button
        isFlexible
        variant="secondary"
        label={t('counts.pause')}
        onPress={() => runAction(pauseCount)}
      />
      {canFinish && <Button isFlexible label={t('counts.finish')} onPress={finishCount} />}
    </Row>
  );
}
