import {
  ROW_CAUSE_OUTCOMES,
  type AcceptedRow,
  type ExcludedRow,
  type OpeningAccessory,
  type OpeningDevice,
} from '@phone-shop/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../../i18n';
import { Column, DeviceIllustration, IconCircle, RowFrame, sizes, Text } from '../../../ui';
import { getAccessoryIcon } from '../../accessories/accessory-icon';
import { formatSpecifications } from '../../devices/device-text';

interface RowLayoutProps {
  leading?: ReactNode;
  /** Where the row is in the file. */
  reference: string;
  title: string;
  details: string;
  summary: string;
  isError?: boolean;
}

function RowLayout({
  leading,
  reference,
  title,
  details,
  summary,
  isError,
}: RowLayoutProps): ReactNode {
  return (
    <RowFrame accessible minHeight={sizes.row} leading={leading}>
      <Column isFlexible>
        <Text variant="label" color="textMuted" isTabular>
          {reference}
        </Text>
        {title !== '' && <Text variant="bodyStrong">{title}</Text>}
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        <Text variant="captionMedium" color={isError ? 'danger' : 'text'}>
          {summary}
        </Text>
      </Column>
    </RowFrame>
  );
}

function usePriceSummary(costKurus: number | null, priceKurus: number | null): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return joinDetails(
    costKurus ? t('imports.cost', { amount: formatMoney(costKurus) }) : t('imports.noCost'),
    priceKurus !== null && t('imports.price', { amount: formatMoney(priceKurus) }),
  );
}

function DeviceRow({ item, rowLabel }: { item: OpeningDevice; rowLabel: string }): ReactNode {
  const { formatDate } = useFormat();
  const { device, purchaseDate, costKurus } = item;
  return (
    <RowLayout
      leading={<DeviceIllustration type={device.type} colour={device.colour} />}
      reference={joinDetails(rowLabel, device.imei ?? device.serial)}
      title={device.modelText}
      details={joinDetails(formatSpecifications(device), purchaseDate && formatDate(purchaseDate))}
      summary={usePriceSummary(costKurus, device.listPriceKurus)}
    />
  );
}

function AccessoryRow({ item, rowLabel }: { item: OpeningAccessory; rowLabel: string }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  return (
    <RowLayout
      leading={<IconCircle icon={getAccessoryIcon(item.name)} />}
      reference={joinDetails(rowLabel, item.sku)}
      title={item.name}
      details={t('imports.quantity', { quantity: formatCount(item.quantity) })}
      summary={usePriceSummary(item.costKurus, item.salePriceKurus)}
    />
  );
}

export function PreviewRow({ row }: { row: AcceptedRow | ExcludedRow }): ReactNode {
  const { t } = useTranslation();
  const rowLabel = t('imports.rowNumber', { rowNumber: row.rowNumber });
  if ('item' in row) {
    return row.item.kind === 'devices' ? (
      <DeviceRow item={row.item} rowLabel={rowLabel} />
    ) : (
      <AccessoryRow item={row.item} rowLabel={rowLabel} />
    );
  }

  const { cause, field, cellText, itemName, firstRowNumber } = row;
  return (
    <RowLayout
      reference={rowLabel}
      title={itemName}
      details={[field && t(`imports.fields.${field}`), cellText].filter(Boolean).join(': ')}
      summary={t(`imports.causes.${cause}`, { firstRowNumber })}
      isError={ROW_CAUSE_OUTCOMES[cause] === 'refused'}
    />
  );
}
