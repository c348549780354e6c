import {
  formatColour,
  formatPhoneNumber,
  formatStorage,
  type AuditChange,
  type AuditValue,
} from '@phone-shop/domain';
import { t } from 'i18next';
import type { Formatter } from '../../i18n';

function getEnumLabels(field: string): Record<string, string | undefined> {
  switch (field) {
    case 'paymentMethod':
      return t('cash.methods', { returnObjects: true });
    case 'category':
      return t('cash.categories', { returnObjects: true });
    case 'direction':
      return t('cash.directions', { returnObjects: true });
    case 'condition':
      return t('devices.conditions', { returnObjects: true });
    case 'registryStatus':
      return t('registry.statuses', { returnObjects: true });
    case 'type':
      return t('devices.types', { returnObjects: true });
    default:
      return {};
  }
}

function formatValue(field: string, value: AuditValue, formatter: Formatter): string {
  if (value === null) {
    return '—';
  }
  if (typeof value === 'boolean') {
    return value ? t('common.on') : t('common.off');
  }
  if (typeof value === 'number') {
    const formatNumber = field === 'storageGb' ? formatStorage : formatter.formatCount;
    return field.endsWith('Kurus') ? formatter.formatMoney(value) : formatNumber(value);
  }
  switch (field) {
    case 'colour':
      return formatColour(value, formatter.language);
    case 'phone':
      return formatPhoneNumber(value);
    case 'warrantyEnd':
    case 'dueDate':
      return formatter.formatDate(value);
    default:
      return getEnumLabels(field)[value] ?? value;
  }
}

/** Returns a line such as "Price: ₺12,000 → ₺11,500". The value of a reference is not shown. */
export function formatChange(
  { field, previousValue, newValue }: AuditChange,
  formatter: Formatter,
): string {
  const labels: Record<string, string | undefined> = {
    ...t('devices.fields', { returnObjects: true }),
    ...t('audit.fields', { returnObjects: true }),
  };
  const label = labels[field] ?? t('audit.otherField');
  if (field.endsWith('Id')) {
    return t('audit.fieldChanged', { label });
  }
  return `${label}: ${formatValue(field, previousValue, formatter)} → ${formatValue(field, newValue, formatter)}`;
}
