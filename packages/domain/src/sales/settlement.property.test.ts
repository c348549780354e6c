import { createAccessory } from '@phone-shop/test/accessory-factories';
import { collectPayment, returnDevice } from '@phone-shop/test/deal-factories';
import {
  buildPurchase,
  createCustomer,
  getDevice,
  purchaseDevice,
  sellDevice,
} from '@phone-shop/test/factories';
import { createInMemoryBackend } from '@phone-shop/test/in-memory-backend';
import { listUnsettledTransactions } from '@phone-shop/test/settlement-checker';
import fc from 'fast-check';
import { expect, it } from 'vitest';

const EXPECTED_REFUSALS = [
  'NOT_FOUND',
  'SALE_RETURNED',
  'DEVICE_NOT_SOLD',
  'PAYMENT_EXCEEDS_BALANCE',
  'RECEIVABLE_BELOW_COLLECTED',
];

const amountArbitrary = fc.integer({ min: 1, max: 5_000_000 });
const termsArbitrary = fc.record({
  priceKurus: amountArbitrary,
  tradeInKurus: amountArbitrary,
  hasTradeIn: fc.boolean(),
  unitPriceKurus: fc.option(fc.integer({ min: 1, max: 90_000 })),
  creditPercent: fc.constantFrom(0, 33, 100),
  cardPercent: fc.constantFrom(0, 41, 100),
});

function buildSettlement({ priceKurus, creditPercent, cardPercent }, otherKurus: number) {
  const balanceKurus = priceKurus + otherKurus;
  if (balanceKurus < 0) {
    return { priceKurus, payments: [{ paymentMethod: 'cash', amountKurus: -balanceKurus }] };
  }
  const creditKurus = Math.floor((balanceKurus * creditPercent) / 100);
  const cardKurus = Math.floor(((balanceKurus - creditKurus) * cardPercent) / 100);
  const payments = [
    { paymentMethod: 'card', amountKurus: cardKurus },
    { paymentMethod: 'cash', amountKurus: balanceKurus - creditKurus - cardKurus },
  ];
  return {
    priceKurus,
    payments: payments.filter(({ amountKurus }) => amountKurus > 0),
    receivable: creditKurus > 0 ? { amountKurus: creditKurus } : null,
  };
}

async function sellWithTerms(store, terms) {
  const tradeIn = terms.hasTradeIn ? buildPurchase({ priceKurus: terms.tradeInKurus }) : null;
  return sellDevice(store, await purchaseDevice(store), {
    ...buildSettlement(terms, 2 * (terms.unitPriceKurus ?? 0) - (tradeIn?.priceKurus ?? 0)),
    customerId: await createCustomer(store),
    accessories: [
      {
        accessoryId: await createAccessory(store),
        quantity: 2,
        unitPriceKurus: terms.unitPriceKurus,
      },
    ],
    tradeIn,
  });
}

const STEPS = {
  collectPayment: (store, sale, terms) =>
    collectPayment(
      store,
      { saleId: sale.id },
      1 + (terms.priceKurus % (sale.receivable?.openKurus || 1)),
    ),
  deletePayment: (store, sale) =>
    store.runMutation('payments.delete', {
      paymentId: sale.receivable?.payments[0]?.id ?? sale.id,
    }),
  returnDevice: (store, sale) =>
    returnDevice(
      store,
      { ...sale, saleId: sale.id },
      Math.max(0, sale.priceKurus - (sale.receivable?.openKurus ?? 0)),
    ),
  correctSale(store, sale, terms) {
    const tradeInKurus = sale.tradeIn ? terms.tradeInKurus : undefined;
    const settlement = {
      ...buildSettlement(
        terms,
        2 * (sale.accessories[0].unitPriceKurus ?? 0) - (tradeInKurus ?? 0),
      ),
      tradeInKurus,
    };
    return store.runMutation('transactions.update', {
      transactionId: sale.id,
      changes: { settlement },
    });
  },
  async deleteLatestTransaction(store, sale) {
    const { history } = await getDevice(store, sale);
    return store.runMutation('transactions.delete', { transactionId: history[0].id });
  },
};

/** Returns the names of the steps that were applied and not refused. */
async function runSteps(store, saleId: string, steps) {
  const appliedNames = [];
  for (const { name, terms } of steps) {
    try {
      await STEPS[name](
        store,
        await store.runQuery('transactions.get', { transactionId: saleId }),
        terms,
      );
      appliedNames.push(name);
    } catch (error) {
      expect(EXPECTED_REFUSALS).toContain(error.code);
    }
  }
  return appliedNames;
}

it("keeps every transaction's price equal to its payments, trade-in and credit", async () => {
  const backend = await createInMemoryBackend();
  const stepsArbitrary = fc.array(
    fc.record({ name: fc.constantFrom(...Object.keys(STEPS)), terms: termsArbitrary }),
    { maxLength: 8 },
  );
  const appliedNames = [];

  const property = fc.asyncProperty(termsArbitrary, stepsArbitrary, async (terms, steps) => {
    const store = backend.createStore();
    const { saleId } = await sellWithTerms(store, terms);
    appliedNames.push(...(await runSteps(store, saleId, steps)));
    expect(await listUnsettledTransactions(backend.database, store.storeId)).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
  expect(new Set(appliedNames)).toEqual(new Set(Object.keys(STEPS)));
});
