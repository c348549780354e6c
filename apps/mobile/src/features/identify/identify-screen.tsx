import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui';
import { toRegistryParams } from '../registry/registry-params';
import { IdentifyForm, type Identification } from './identify-form';

function openNextFlow({ identifiers, device, registryResult }: Identification): void {
  if (device?.status === 'in_stock') {
    router.navigate(`/devices/${device.id}/sell`);
    return;
  }
  const deviceParams = device ? { deviceId: device.id } : identifiers;
  router.navigate({
    pathname: '/devices/purchase',
    params: { ...deviceParams, ...toRegistryParams(registryResult) },
  });
}

export function IdentifyScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <Screen title={t('identify.title')}>
      <IdentifyForm initialCode={code} onContinue={openNextFlow} />
    </Screen>
  );
}
