import { formatStorage, type ModelChoice } from '@phone-shop/domain';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../data';
import { joinDetails, useFormat } from '../../i18n';

/** Returns a line such as "Last bought for ₺8,750 · 128 GB · 3 Jan", or null without a price. */
export function useLastPriceHint(
  kind: 'purchase' | 'sale',
  model: ModelChoice | null,
  storageGb: number | null,
): string | null {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const { data: lastPrice } = useLocalQuery(
    'suggestions.lastPrice',
    model && { kind, brand: model.brand, modelText: model.modelText, storageGb },
    { keepsPreviousData: true },
  );
  if (!model || !lastPrice) {
    return null;
  }
  return joinDetails(
    t(`catalog.lastPrice.${kind}`, { amount: formatMoney(lastPrice.priceKurus) }),
    lastPrice.storageGb !== null && formatStorage(lastPrice.storageGb),
    formatDay(lastPrice.businessDate),
  );
}
