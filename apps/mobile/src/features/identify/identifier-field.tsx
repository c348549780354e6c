import {
  formatImei,
  IMEI_LENGTH,
  parseDeviceCode,
  parseImei,
  stripImeiFormatting,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useCurrentStore } from '../../data';
import { SegmentedControl, TextField, useIsCompact, useShowToast } from '../../ui';
import { DeviceScanButton, type ScannedDeviceCode } from '../scanner/device-scan-button';
import {
  IDENTIFIER_KINDS,
  isIdentifierInvalid,
  toIdentifierInput,
  type IdentifierInput,
} from './identifier-input';

interface IdentifierFieldProps {
  value: IdentifierInput;
  onChange: (value: IdentifierInput) => void;
  onSubmit: () => void;
}

/** An IMEI or a serial number: typed, pasted or scanned. */
export function IdentifierField({ value, onChange, onSubmit }: IdentifierFieldProps): ReactNode {
  const { t } = useTranslation();
  const { syncClient } = useConnection();
  const storeId = useCurrentStore().id;
  const showToast = useShowToast();
  const { kind, text } = value;
  const isImei = kind === 'imei';

  function handleChangeText(newText: string): void {
    const imei = isImei ? parseImei(newText) : null;
    onChange({ kind, text: imei ? formatImei(imei) : newText });
  }

  async function handleScan(code: ScannedDeviceCode): Promise<void> {
    if (code.type !== 'label') {
      onChange(toIdentifierInput(code));
      return;
    }
    const { device } = await syncClient.runQuery(storeId, 'devices.identify', { code: code.text });
    if (device) {
      onChange(toIdentifierInput(parseDeviceCode(device.imei ?? device.serial ?? '')));
    } else {
      showToast({ message: t('identify.unknownLabel'), isError: true });
    }
  }

  const kindOptions = IDENTIFIER_KINDS.map((option) => ({
    value: option,
    label: t(`devices.fields.${option}`),
  }));
  return (
    <>
      <SegmentedControl
        label={t('identify.kind')}
        options={kindOptions}
        value={kind}
        onChange={(newKind) => onChange({ kind: newKind, text })}
      />
      <TextField
        key={kind}
        label={t(`devices.fields.${kind}`)}
        labelDetail={
          isImei
            ? t('identify.digitCount', {
                digitCount: stripImeiFormatting(text).length,
                total: IMEI_LENGTH,
              })
            : undefined
        }
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        error={isIdentifierInvalid(value) ? t(`validation.${kind}`) : null}
        variant={useIsCompact() ? 'headline' : 'title'}
        inputMode={isImei ? 'numeric' : 'text'}
        autoCapitalize="characters"
        returnKeyType="next"
        autoFocus={text === ''}
        trailing={<DeviceScanButton variant="subtle" onScan={(code) => void handleScan(code)} />}
      />
    </>
  );
}
