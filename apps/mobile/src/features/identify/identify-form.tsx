import { parseDeviceCode, type DeviceRow } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { ErrorState } from '../../feedback';
import { Button, Notice, Row, ScrollBody, Text } from '../../ui';
import { RegistryCheckButton, type RegistryResult } from '../registry/registry-check-button';
import { RegistryNotice } from '../registry/registry-notice';
import { IdentifierField } from './identifier-field';
import { parseIdentifier, toIdentifierInput } from './identifier-input';
import { IdentifyResult } from './identify-result';
import { OtherStoreNotices } from './other-store-notices';

export interface Identification {
  identifiers: { imei?: string; imei2?: string; serial?: string };
  /** Null for a device that the store has never had. */
  device: DeviceRow | null;
  registryResult: RegistryResult | undefined;
}

interface IdentifyFormProps {
  /** A code that was scanned on the previous screen. */
  initialCode?: string;
  /** A trade-in cannot be a device that is in stock. */
  isTradeIn?: boolean;
  onContinue: (identification: Identification) => void;
}

export function IdentifyForm({
  initialCode = '',
  isTradeIn = false,
  onContinue,
}: IdentifyFormProps): ReactNode {
  const { t } = useTranslation();
  const scannedCode = parseDeviceCode(initialCode);
  const [input, setInput] = useState(toIdentifierInput(scannedCode));
  const [registryCheck, setRegistryCheck] = useState<{
    imei: string | null;
    result: RegistryResult;
  }>();
  const identifier = parseIdentifier(input);
  const imei = input.kind === 'imei' ? identifier : null;
  const registryResult = registryCheck?.imei === imei ? registryCheck.result : undefined;
  const {
    data: result,
    error,
    refetch,
  } = useLocalQuery('devices.identify', identifier ? { code: identifier } : null);
  const canContinue =
    identifier !== null && result !== undefined && !(isTradeIn && result.nextFlow === 'sale');
  const nextFlow = result && !isTradeIn ? result.nextFlow : 'purchase';

  function submitIdentification(): void {
    if (canContinue) {
      onContinue({
        identifiers: { [input.kind]: identifier, imei2: input.imei2 },
        device: result.device,
        registryResult,
      });
    }
  }

  const footer = (
    <Row gap="sm" align="stretch">
      {result?.nextFlow !== 'sale' && (
        <RegistryCheckButton
          imei={imei}
          onResult={(newResult) => setRegistryCheck({ imei, result: newResult })}
        />
      )}
      <Button
        isFlexible
        label={t(`identify.actions.${nextFlow}`)}
        isDisabled={!canContinue}
        onPress={submitIdentification}
      />
    </Row>
  );
  return (
    <ScrollBody footer={footer}>
      <IdentifierField value={input} onChange={setInput} onSubmit={submitIdentification} />
      {input.text === '' && scannedCode?.type === 'label' && (
        <Notice tone="caution" message={t('identify.unknownLabel')} />
      )}
      {input.text === '' && (
        <Text variant="caption" color="textMuted">
          {t(`identify.hints.${input.kind}`)}
        </Text>
      )}
      {registryResult && <RegistryNotice status={registryResult.registryStatus} />}
      {identifier !== null && <OtherStoreNotices code={identifier} />}
      {result && <IdentifyResult result={result} isTradeIn={isTradeIn} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </ScrollBody>
  );
}
