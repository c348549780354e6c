import { listSaleAccessories } from '../accessories/sale-accessories';
import type { PaymentMethod } from '../cash/tables';
import type { QueryContext } from '../operations/context';
import { findReceivable } from '../receivables/receivable-records';
import type { ReceivableRow } from '../receivables/tables';
import { listPayments, type StoredPayment } from '../transactions/payments';
import { selectVisiblePrice } from '../transactions/visibility';

export interface SaleDetails {
  tradeIn: {
    purchaseId: string;
    deviceId: string;
    modelText: string;
    priceKurus: number | null;
    paymentMethod: PaymentMethod | null;
  } | null;
  accessories: Awaited<ReturnType<typeof listSaleAccessories>>;
  receivable: (ReceivableRow & { payments: StoredPayment[] }) | null;
}

export async function getSaleDetails(context: QueryContext, saleId: string): Promise<SaleDetails> {
  const tradeIn = await context.database
    .selectFrom('deviceTransaction')
    .innerJoin('device', 'device.id', 'deviceTransaction.deviceId')
    .select([
      'deviceTransaction.id as purchaseId',
      'deviceId',
      'modelText',
      'paymentMethod',
      selectVisiblePrice(context.membership).as('priceKurus'),
    ])
    .where('deviceTransaction.saleId', '=', saleId)
    .where('kind', '=', 'purchase')
    .where('deviceTransaction.deletedAt', 'is', null)
    .executeTakeFirst();
  const receivable = await findReceivable(context, saleId);
  return {
    tradeIn: tradeIn ?? null,
    accessories: await listSaleAccessories(context, saleId),
    receivable: receivable?.amountKurus
      ? { ...receivable, payments: await listPayments(context, receivable.id) }
      : null,
  };
}
