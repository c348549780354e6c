import { router } from 'expo-router';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPermission, useLocalQuery } from '../../data';
import { Button, Card, Column, DeviceIllustration, Row, Text } from '../../ui';

/** Renders only while the store has no device. */
export function FirstDeviceCard(): ReactNode {
  const { t } = useTranslation();
  const isOwner = useHasPermission('owner');
  const devices = useLocalQuery('devices.list', { limit: 1 }).data?.items;
  if (devices?.length !== 0) {
    return null;
  }
  return (
    <Card>
      <Row gap="md">
        <DeviceIllustration type="phone" colour="blue" size={56} background="accentSubtle" />
        <Column isFlexible>
          <Text variant="headline">{t('home.emptyTitle')}</Text>
          <Text variant="caption" color="textMuted">
            {t('home.emptyMessage')}
          </Text>
        </Column>
      </Row>
      <Button
        icon={PlusIcon}
        label={t('devices.addFirst')}
        onPress={() => router.navigate('/devices/identify')}
      />
      {isOwner && (
        <Button
          variant="secondary"
          icon={FileSpreadsheetIcon}
          label={t('imports.homeAction')}
          onPress={() => router.navigate('/import')}
        />
      )}
    </Card>
  );
}
