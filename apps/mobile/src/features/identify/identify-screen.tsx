import { parseDeviceCode } from '@phone-shop/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { ErrorState } from '../../feedback';
import { Button, Notice, Row, Screen, ScrollBody, Text } from '../../ui';
import { RegistryCheckButton, type RegistryResult } from '../registry/registry-check-button';
import { RegistryNotice } from '../registry/registry-notice';
import { toRegistryParams } from '../registry/registry-params';
import { IdentifierField } from './identifier-field';
import { parseIdentifier, toIdentifierInput } from './identifier-input';
import { IdentifyResult } from './identify-result';

export function IdentifyScreen(): ReactNode {
  const { t } = useTranslation();
  const scannedCode = parseDeviceCode(useLocalSearchParams<{ code?: string }>().code ?? '');
  const [input, setInput] = useState(toIdentifierInput(scannedCode));
  const identifier = parseIdentifier(input);
  const {
    data: result,
    error,
    refetch,
  } = useLocalQuery('devices.identify', identifier ? { code: identifier } : null);

  const [registryResults, setRegistryResults] = useState<Record<string, RegistryResult>>({});
  const imei = input.kind === 'imei' ? identifier : null;
  const registryResult = registryResults[imei ?? ''];

  function openNextFlow(): void {
    if (result?.nextFlow === 'sale') {
      router.navigate(`/devices/${result.device.id}/sell`);
    } else if (result) {
      const params = result.device
        ? { deviceId: result.device.id }
        : { [input.kind]: identifier, imei2: input.imei2 };
      router.navigate({
        pathname: '/devices/purchase',
        params: { ...params, ...toRegistryParams(registryResult) },
      });
    }
  }

  return (
    <Screen title={t('identify.title')}>
      <ScrollBody
        footer={
          <Row gap="sm" align="stretch">
            <RegistryCheckButton
              imei={imei}
              onResult={(newResult) => setRegistryResults({ [imei ?? '']: newResult })}
            />
            <Button
              isFlexible
              label={t(`identify.actions.${result?.nextFlow ?? 'purchase'}`)}
              isDisabled={!result}
              onPress={openNextFlow}
            />
          </Row>
        }
      >
        <IdentifierField value={input} onChange={setInput} onSubmit={openNextFlow} />
        {input.text === '' && scannedCode?.type === 'label' && (
          <Notice tone="caution" message={t('identify.unknownLabel')} />
        )}
        {input.text === '' && (
          <Text variant="caption" color="textMuted">
            {t(`identify.hints.${input.kind}`)}
          </Text>
        )}
        {result && <IdentifyResult result={result} />}
        {registryResult && <RegistryNotice status={registryResult.registryStatus} />}
        {error && <ErrorState error={error} onRetry={refetch} />}
      </ScrollBody>
    </Screen>
  );
}
