import {
  batteryHealthSchema,
  formatImei,
  MAX_NOTE_LENGTH,
  parseImei,
  parseMoney,
  parseSerial,
  type DeviceCondition,
  type DeviceFields,
  type PlainDate,
} from '@phone-shop/domain';
import { t } from 'i18next';
import { mixed, object } from 'yup';
import {
  createRuleSchema,
  createTextFieldSchema,
  imeiFieldSchema,
  moneyFieldSchema,
  serialFieldSchema,
  toAmountText,
  toNullableText,
} from '../../../forms';
import type { ModelChoice } from '../../catalog/model-field';

export interface DeviceFormValues {
  model: ModelChoice | null;
  imei: string;
  imei2: string;
  serial: string;
  storageGb: number | null;
  condition: DeviceCondition;
  colour: string | null;
  warrantyEnd: PlainDate | null;
  batteryHealth: string;
  replacedParts: string;
  listPrice: string;
  isPublic: boolean;
}

function parsePercentage(text: string): number | null {
  const match = /^%?\s*(\d{1,3})\s*%?$/.exec(text.trim());
  return match && Number(match[1]);
}

export const deviceFormSchema = object({
  model: mixed().required(() => t('validation.model')),
  imei: imeiFieldSchema.test(
    'identifier',
    () => t('errors.IDENTIFIER_REQUIRED'),
    (imei, { parent }) => (imei + (parent as DeviceFormValues).serial).trim() !== '',
  ),
  imei2: imeiFieldSchema.test(
    'distinct',
    () => t('validation.sameImei'),
    (imei2, { parent }) =>
      !parseImei(imei2) || parseImei(imei2) !== parseImei((parent as DeviceFormValues).imei),
  ),
  serial: serialFieldSchema,
  batteryHealth: createRuleSchema(
    () => t('validation.batteryHealth'),
    (text) => batteryHealthSchema.isValidSync(parsePercentage(text)),
  ),
  replacedParts: createTextFieldSchema(MAX_NOTE_LENGTH),
  listPrice: moneyFieldSchema,
});

export function toDeviceFormValues(device: Partial<DeviceFields>): DeviceFormValues {
  const { catalogModelId = null, type = 'phone', brand = null, modelText } = device;
  return {
    model: modelText ? { catalogModelId, type, brand, modelText } : null,
    imei: formatImei(device.imei ?? ''),
    imei2: formatImei(device.imei2 ?? ''),
    serial: device.serial ?? '',
    storageGb: device.storageGb ?? null,
    condition: device.condition ?? 'used',
    colour: device.colour ?? null,
    warrantyEnd: device.warrantyEnd ?? null,
    batteryHealth: String(device.batteryHealthPercent ?? ''),
    replacedParts: device.replacedParts ?? '',
    listPrice: toAmountText(device.listPriceKurus),
    isPublic: device.isPublic ?? false,
  };
}

/** `values` must have passed `deviceFormSchema`. */
export function toDeviceFields(values: DeviceFormValues): Required<DeviceFields> {
  return {
    catalogModelId: values.model?.catalogModelId ?? null,
    type: values.model?.type ?? 'phone',
    brand: values.model?.brand ?? null,
    modelText: values.model?.modelText ?? '',
    imei: parseImei(values.imei),
    imei2: parseImei(values.imei2),
    serial: parseSerial(values.serial),
    storageGb: values.storageGb,
    condition: values.condition,
    colour: values.colour,
    warrantyEnd: values.warrantyEnd,
    batteryHealthPercent: parsePercentage(values.batteryHealth),
    replacedParts: toNullableText(values.replacedParts),
    listPriceKurus: parseMoney(values.listPrice),
    isPublic: values.isPublic,
  };
}
