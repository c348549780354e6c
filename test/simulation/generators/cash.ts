import { CASH_DIRECTIONS, FIXED_CASH_DIRECTIONS, MANUAL_CASH_CATEGORIES } from '@phone-shop/domain';
import type { GeneratorContext, Generators } from './generator-context';

const MANUAL_ENTRY = 'reversedAt is null and sourceId is null';

function createCashEntry({ pickItem, pickPrice, pickPaymentMethod }: GeneratorContext) {
  const category = pickItem(MANUAL_CASH_CATEGORIES);
  return {
    category,
    direction: FIXED_CASH_DIRECTIONS[category] ?? pickItem(CASH_DIRECTIONS),
    amountKurus: pickPrice(),
    paymentMethod: pickPaymentMethod(),
  };
}

export const cashGenerators: Generators = {
  async 'cash.add'(context) {
    return { ...createCashEntry(context), movementId: context.createId() };
  },

  async 'cash.update'(context) {
    const movement = await context.pickRow('cashMovement', MANUAL_ENTRY);
    return movement && { ...createCashEntry(context), movementId: movement.id };
  },

  async 'cash.delete'({ pickRow }) {
    const movement = await pickRow('cashMovement', MANUAL_ENTRY);
    return movement && { movementId: movement.id };
  },

  async 'payments.add'({ pickRow, pickItem, pickPaymentMethod, createId }) {
    const receivable = await pickRow('receivable', 'openKurus > 0');
    return (
      receivable && {
        paymentId: createId(),
        saleId: receivable.saleId,
        amountKurus: pickItem([receivable.openKurus, Math.ceil(receivable.openKurus / 3)]),
        paymentMethod: pickPaymentMethod(),
      }
    );
  },

  async 'payments.delete'({ pickRow }) {
    const payment = await pickRow(
      'cashMovement',
      "reversedAt is null and category = 'receivable_payment'",
    );
    return payment && { paymentId: payment.id };
  },
};
