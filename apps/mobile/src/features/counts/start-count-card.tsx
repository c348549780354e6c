import { router } from 'expo-router';
import ScanQrCodeIcon from 'lucide-react-native/icons/scan-qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useLocalQuery, useRunMutation } from '../../data';
import { useRunAction } from '../../feedback';
import { useFormat } from '../../i18n';
import { useServices } from '../../services';
import { Button, Card, Column, IconCircle, Notice, Row, Text } from '../../ui';

export function StartCountCard(): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { random } = useServices();
  const runMutation = useRunMutation();
  const runAction = useRunAction();
  const canStart = useHasPermission('manageCounts');
  const stockSize = useLocalQuery('devices.count', {}).data?.inStockCount;

  async function startCount(): Promise<void> {
    const countId = random.createId();
    await runMutation('counts.start', { countId, canMerge: true });
    router.navigate(`/counts/${countId}`);
  }

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={ScanQrCodeIcon} tone="accent" size={56} />
        <Column isFlexible>
          <Text role="heading" variant="title">
            {t('counts.startTitle')}
          </Text>
          {stockSize !== undefined && (
            <Text color="textMuted">
              {t('counts.stockSize', { count: stockSize, value: formatCount(stockSize) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text color="textMuted">{t('counts.startMessage')}</Text>
      {canStart ? (
        <Button label={t('counts.start')} onPress={() => runAction(startCount)} />
      ) : (
        <Notice message={t('counts.cannotStart')} />
      )}
    </Card>
  );
}
