import type { QueryOutput } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRefresh } from '../../../data';
import { QueryBoundary } from '../../../feedback';
import {
  ActionTile,
  ActionTileRow,
  Button,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../../ui';
import { CashMovementRow } from '../../cash/cash-movement-row';
import { DocumentsSection } from '../../documents/documents-section';
import { LabelActionTiles } from '../../labels/label-action-tiles';
import { TransactionRow } from '../../transactions/transaction-row';
import { RelatedStoreRow } from '../../transfers/related-store-row';
import { DeviceFacts } from './device-facts';
import { DeviceHeader } from './device-header';
import { DeviceMenu } from './device-menu';
import { DevicePrices } from './device-prices';

type Device = QueryOutput<'devices.get'>;

function PrimaryAction({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  if (device.status === 'in_stock') {
    return (
      <Button
        label={t('identify.actions.sale')}
        onPress={() => router.navigate(`/devices/${device.id}/sell`)}
      />
    );
  }
  return (
    <Button
      label={t('identify.actions.repurchase')}
      onPress={() =>
        router.navigate({ pathname: '/devices/purchase', params: { deviceId: device.id } })
      }
    />
  );
}

function DeviceDetails({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  return (
    <ScrollBody footer={<PrimaryAction device={device} />} onRefresh={refresh}>
      <DeviceHeader device={device} />
      <DevicePrices device={device} />
      {device.status === 'in_stock' && (
        <ActionTileRow>
          <LabelActionTiles device={device} />
          <ActionTile
            icon={PencilIcon}
            label={t('common.edit')}
            onPress={() => router.navigate(`/devices/${device.id}/edit`)}
          />
        </ActionTileRow>
      )}
      <DeviceFacts device={device} />
      {device.repairs.length > 0 && (
        <Section title={t('stock.repairs')}>
          <RowGroup>
            {device.repairs.map((repair) => (
              <CashMovementRow
                key={repair.id}
                movement={{ ...repair, modelText: null, storageGb: null }}
                showsDay
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('devices.history')}>
        <RowGroup>
          {device.history.map((entry) => (
            <TransactionRow key={entry.id} entry={entry} />
          ))}
          <RelatedStoreRow
            transaction={device.history.find(({ relatedStoreId }) => relatedStoreId)}
          />
        </RowGroup>
      </Section>
      <DocumentsSection deviceId={device.id} />
    </ScrollBody>
  );
}

export function DeviceScreen(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const query = useLocalQuery('devices.get', { deviceId });
  return (
    <Screen title="">
      {query.isSuccess && <DeviceMenu device={query.data} />}
      <QueryBoundary query={query}>{(device) => <DeviceDetails device={device} />}</QueryBoundary>
    </Screen>
  );
}
