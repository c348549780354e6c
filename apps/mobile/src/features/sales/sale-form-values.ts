import type { DeviceRow, MutationInput, Purchase } from '@phone-shop/domain';
import { toNullableText } from '../../forms';
import type { Attachment } from '../documents/attachments';
import { toSettlement, toSettlementValues, type SettlementValues } from './settlement-values';

type SaleInput = MutationInput<'devices.sell'>;

export interface SaleFormValues extends SettlementValues {
  tradeIn: Purchase | null;
  tradeInAttachments: Attachment[];
  isSmsRequested: boolean;
  attachments: Attachment[];
}

export function toSaleFormValues(
  device: DeviceRow,
  rejectedInput: SaleInput | null,
): SaleFormValues {
  const tradeIn = rejectedInput?.tradeIn ?? null;
  return {
    ...toSettlementValues({
      priceKurus: device.listPriceKurus ?? undefined,
      ...rejectedInput,
      tradeInKurus: tradeIn?.priceKurus,
    }),
    tradeIn,
    tradeInAttachments: [],
    isSmsRequested: false,
    attachments: [],
  };
}

export function toSaleInput(values: SaleFormValues, device: DeviceRow, saleId: string): SaleInput {
  const { tradeIn, accessories, customerId } = values;
  return {
    saleId,
    deviceId: device.id,
    expectedPurchaseId: device.purchaseId,
    ...toSettlement(values),
    tradeIn,
    accessories,
    customerId,
    note: toNullableText(values.note),
  };
}
