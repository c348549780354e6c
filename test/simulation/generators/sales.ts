import {
  calculateBalanceKurus,
  calculateRefundKurus,
  getEditableFields,
  type DeviceTransactionRow,
} from '@phone-shop/domain';
import { pickCustomerId } from './customers';
import { createPurchase, IN_STOCK } from './devices';
import type { GeneratorContext, Generators } from './generator-context';

/** Settles `balanceKurus` with up to two payments and, if there is a customer, with credit. */
function splitBalance(context: GeneratorContext, balanceKurus: number, customerId: string | null) {
  const { pickBoolean, pickInteger, pickPaymentMethod } = context;
  if (balanceKurus < 0) {
    return { payments: [{ paymentMethod: pickPaymentMethod(), amountKurus: -balanceKurus }] };
  }
  const creditKurus = customerId && pickBoolean(70) ? pickInteger(0, balanceKurus) : 0;
  const firstKurus = pickBoolean() ? pickInteger(0, balanceKurus - creditKurus) : 0;
  return {
    payments: [firstKurus, balanceKurus - creditKurus - firstKurus]
      .filter((amountKurus) => amountKurus > 0)
      .map((amountKurus) => ({ paymentMethod: pickPaymentMethod(), amountKurus })),
    receivable: creditKurus > 0 ? { amountKurus: creditKurus, dueDate: '2026-04-01' } : null,
  };
}

async function createAccessoryLines({
  pickRow,
  pickBoolean,
  pickItem,
  pickPrice,
}: GeneratorContext) {
  const accessory = await pickRow('accessory', 'deletedAt is null and quantity > 0');
  return accessory && pickBoolean()
    ? [{ accessoryId: accessory.id, quantity: 1, unitPriceKurus: pickItem([null, pickPrice()]) }]
    : [];
}

async function createSettlement(context: GeneratorContext, sale: DeviceTransactionRow) {
  const partOfSale = `deletedAt is null and saleId = '${sale.id}'`;
  const tradeIn = await context.pickRow('deviceTransaction', `${partOfSale} and kind = 'purchase'`);
  const line = await context.pickRow('accessoryMovement', partOfSale);
  const priceKurus = context.pickPrice();
  const tradeInKurus = tradeIn && context.pickPrice();
  const balanceKurus = priceKurus + (line?.unitPriceKurus ?? 0) - (tradeInKurus ?? 0);
  return { priceKurus, tradeInKurus, ...splitBalance(context, balanceKurus, sale.customerId) };
}

export const saleGenerators: Generators = {
  async 'devices.sell'(context) {
    const device = await context.pickRow('device', IN_STOCK);
    const customerId = context.pickBoolean(80) ? await pickCustomerId(context) : null;
    const hasTradeIn = customerId !== null && context.pickBoolean(30);
    const tradeIn = hasTradeIn ? await createPurchase(context, customerId) : null;
    const accessories = await createAccessoryLines(context);
    const priceKurus = context.pickPrice();
    const tradeInKurus = tradeIn?.priceKurus ?? 0;
    const balanceKurus = calculateBalanceKurus({ priceKurus, accessories, tradeInKurus });
    return (
      device && {
        saleId: context.createId(),
        deviceId: device.id,
        expectedPurchaseId: device.purchaseId,
        priceKurus,
        customerId,
        tradeIn,
        accessories,
        ...splitBalance(context, balanceKurus, customerId),
      }
    );
  },

  async 'devices.return'({ pickRow, pickPaymentMethod, createId }) {
    const sale = await pickRow('deviceTransaction', 'id in (select saleId from device)');
    const receivable = sale && (await pickRow('receivable', `saleId = '${sale.id}'`));
    return (
      sale && {
        returnId: createId(),
        deviceId: sale.deviceId,
        expectedSaleId: sale.id,
        expectedRefundKurus: calculateRefundKurus(sale.priceKurus, receivable?.openKurus ?? 0),
        paymentMethod: pickPaymentMethod(),
      }
    );
  },

  async 'transactions.update'(context) {
    const transaction = await context.pickRow('deviceTransaction');
    if (!transaction) {
      return undefined;
    }
    const values = {
      priceKurus: context.pickPrice(),
      paymentMethod: context.pickPaymentMethod(),
      settlement: await createSettlement(context, transaction),
      customerId: await pickCustomerId(context),
      note: context.createNote(),
    };
    const entries = getEditableFields(transaction).map((field) => [field, values[field]]);
    return {
      transactionId: transaction.id,
      changes: context.pickFields(Object.fromEntries(entries)),
    };
  },

  async 'transactions.delete'({ pickRow }) {
    const transaction = await pickRow('deviceTransaction');
    return transaction && { transactionId: transaction.id };
  },
};
