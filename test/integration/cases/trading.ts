import { randomUUID } from 'node:crypto';
import type { ApiMember } from '../../../dev/demo/store-client';
import { createAccessory } from '../../support/accessory-factories';
import { createStoreFor } from '../../support/api-users';
import { collectPayment, sellOnCredit } from '../../support/deal-factories';
import {
  addCashEntry,
  ALL_TIME,
  buildPurchase,
  createCustomer,
  createImei,
  purchaseDevice,
  sellDevice,
} from '../../support/factories';
import { purchaseFromSeller } from '../../support/sms-purchases';
import { defineCase } from './endpoint-case';

const CASH_ENTRY = { category: 'expense', direction: 'out', amountKurus: 10_000 };

async function createDeviceInput(member: ApiMember) {
  const { deviceId } = await purchaseDevice(member, { device: { listPriceKurus: 1_500_000 } });
  return { deviceId };
}

async function createStockCycleInput(member: ApiMember) {
  const { deviceId, purchaseId } = await purchaseDevice(member);
  return { deviceId, expectedPurchaseId: purchaseId };
}

async function createCustomerInput(member: ApiMember) {
  return { customerId: await createCustomer(member, { nationalId: '10000000146' }) };
}

async function createDebtorInput(member: ApiMember) {
  return { customerId: (await sellOnCredit(member)).customerId };
}

async function createTransactionInput(member: ApiMember) {
  return { transactionId: (await purchaseDevice(member)).purchaseId };
}

async function createSellerPurchaseInput(member: ApiMember) {
  const customerId = await createCustomer(member, { phone: '+905000000077' });
  return { purchaseId: (await purchaseDevice(member, { customerId })).purchaseId };
}

export const TRADING_CASES = [
  defineCase('devices.count', 'member'),
  defineCase('devices.list', 'member'),
  defineCase('devices.get', 'member', createDeviceInput),
  defineCase('devices.identify', 'member', () => ({ code: createImei() })),
  defineCase('devices.purchase', 'member', async (member) =>
    buildPurchase(await createCustomerInput(member)),
  ),
  defineCase('devices.sell', 'member', async (member) => ({
    ...(await createStockCycleInput(member)),
    ...(await createCustomerInput(member)),
    saleId: randomUUID(),
    priceKurus: 1_450_000,
    accessories: [
      { accessoryId: await createAccessory(member), quantity: 1, unitPriceKurus: 25_000 },
    ],
    tradeIn: buildPurchase({ priceKurus: 400_000 }),
    payments: [{ paymentMethod: 'cash', amountKurus: 575_000 }],
    receivable: { amountKurus: 500_000 },
  })),
  defineCase('devices.return', 'member', async (member) => {
    const { deviceId, saleId } = await sellDevice(member, await purchaseDevice(member));
    return {
      returnId: randomUUID(),
      deviceId,
      expectedSaleId: saleId,
      expectedRefundKurus: 1_450_000,
    };
  }),
  defineCase('devices.addRepair', 'member', async (member) => ({
    ...(await createStockCycleInput(member)),
    movementId: randomUUID(),
    amountKurus: 50_000,
  })),
  defineCase('devices.recordRegistryCheck', 'member', async (member) => {
    const { deviceId, imei } = await purchaseDevice(member);
    return { deviceId, expectedImei: imei, registryStatus: 'registered' };
  }),
  defineCase('devices.update', 'member', async (member) => ({
    ...(await createDeviceInput(member)),
    changes: { batteryHealthPercent: 90 },
  })),
  defineCase('devices.update', 'editPrices', async (member) => ({
    ...(await createDeviceInput(member)),
    changes: { listPriceKurus: 1_400_000 },
  })),
  defineCase('devices.delete', 'deleteRecords', createDeviceInput),
  defineCase('devices.writeOff', 'deleteRecords', async (member) => ({
    ...(await createStockCycleInput(member)),
    writeOffId: randomUUID(),
    reason: 'lost',
  })),
  defineCase('devices.transfer', 'owner', async (member) => ({
    ...(await createStockCycleInput(member)),
    transferId: randomUUID(),
    destinationStoreId: (await createStoreFor(member)).storeId,
  })),

  defineCase('suggestions.recentModels', 'member'),
  defineCase('suggestions.modelByImei', 'member', () => ({ imei: createImei() })),
  defineCase('suggestions.lastPrice', 'member', () => ({
    brand: 'Apple',
    modelText: 'iPhone 13',
    kind: 'purchase',
  })),

  defineCase('transactions.get', 'member', createTransactionInput),
  defineCase('transactions.update', 'editPrices', async (member) => ({
    ...(await createTransactionInput(member)),
    changes: { priceKurus: 1_100_000, ...(await createCustomerInput(member)) },
  })),
  defineCase('transactions.delete', 'deleteRecords', createTransactionInput),

  defineCase('receivables.list', 'member', createDebtorInput),
  defineCase('payments.add', 'member', async (member) => ({
    paymentId: randomUUID(),
    saleId: (await sellOnCredit(member)).saleId,
    amountKurus: 100_000,
  })),
  defineCase('payments.delete', 'deleteRecords', async (member) => {
    const { paymentId } = await collectPayment(member, await sellOnCredit(member), 100_000);
    return { paymentId };
  }),

  defineCase('dashboard.summary', 'viewFinance', () => ({ period: ALL_TIME })),
  defineCase('insights.getSummary', 'viewFinance', () => ({ period: ALL_TIME })),
  defineCase('insights.getBestModels', 'viewFinance', () => ({ period: ALL_TIME })),
  defineCase('insights.getStock', 'viewFinance', () => ({ today: '2027-01-08' })),

  defineCase('cash.summary', 'viewFinance', () => ({ period: ALL_TIME })),
  defineCase('cash.list', 'viewFinance', () => ({ period: ALL_TIME })),
  defineCase('cash.get', 'member', (member) => addCashEntry(member)),
  defineCase('cash.add', 'member', () => ({ ...CASH_ENTRY, movementId: randomUUID() })),
  defineCase('cash.update', 'editPrices', async (member) => ({
    ...CASH_ENTRY,
    ...(await addCashEntry(member)),
  })),
  defineCase('cash.delete', 'deleteRecords', (member) => addCashEntry(member)),

  defineCase('customers.list', 'member'),
  defineCase('customers.get', 'member', createCustomerInput),
  defineCase('customers.listTransactions', 'member', createDebtorInput),
  defineCase('customers.findDuplicate', 'member', async (member) => ({
    phone: '0500 000 00 78',
    excludedCustomerId: await createCustomer(member),
  })),
  defineCase('customers.create', 'member', () => ({ customerId: randomUUID(), fullName: 'Elif' })),
  defineCase('customers.update', 'member', async (member) => ({
    ...(await createCustomerInput(member)),
    changes: { fullName: 'Elif Kaya' },
  })),
  defineCase('customers.update', 'viewIdDocuments', async (member) => ({
    ...(await createCustomerInput(member)),
    changes: { nationalId: 'U00000001' },
  })),
  defineCase('customers.erase', 'owner', createCustomerInput),

  defineCase('smsConfirmations.get', 'member', createSellerPurchaseInput),
  defineCase('smsConfirmations.skip', 'member', createSellerPurchaseInput),
  defineCase('smsConfirmations.send', 'member', createSellerPurchaseInput),
  defineCase('smsConfirmations.verify', 'member', async (member, { server }) => {
    const purchase = await purchaseFromSeller(server, member);
    return { purchaseId: purchase.purchaseId, code: await purchase.sendCode() };
  }),
];
