import { randomUUID } from 'node:crypto';
import type { ApiMember } from '../../../dev/demo/store-client';
import { createAccessory, moveAccessory } from '../../support/accessory-factories';
import { startCount } from '../../support/count-factories';
import { createImei } from '../../support/factories';
import { defineCase, type CaseContext } from './endpoint-case';

async function createAccessoryInput(member: ApiMember) {
  return { accessoryId: await createAccessory(member) };
}

async function createMovementInput(member: ApiMember) {
  return { movementId: await moveAccessory(member, await createAccessory(member)) };
}

async function createCountInput(_member: ApiMember, { owner }: CaseContext) {
  return { countId: await startCount(owner) };
}

async function createScanInput(member: ApiMember, { owner }: CaseContext) {
  const scanId = randomUUID();
  const countId = await startCount(owner);
  await member.runMutation('counts.scan', { scanId, countId, code: createImei() });
  return { scanId };
}

export const STOCK_CASES = [
  defineCase('accessories.count', 'member'),
  defineCase('accessories.list', 'member'),
  defineCase('accessories.get', 'member', createAccessoryInput),
  defineCase('accessories.identify', 'member', () => ({ sku: 'USB-C' })),
  defineCase('accessories.create', 'member', () => ({ accessoryId: randomUUID(), name: 'Kılıf' })),
  defineCase('accessories.move', 'member', async (member) => ({
    ...(await createAccessoryInput(member)),
    movementId: randomUUID(),
    kind: 'in',
    quantity: 5,
    unitPriceKurus: 10_000,
  })),
  defineCase('accessories.correctQuantity', 'member', async (member) => ({
    ...(await createAccessoryInput(member)),
    movementId: randomUUID(),
    expectedQuantity: 10,
    quantity: 9,
    note: 'Sayım farkı',
  })),
  defineCase('accessories.update', 'member', async (member) => ({
    ...(await createAccessoryInput(member)),
    changes: { name: 'Kılıf' },
  })),
  defineCase('accessories.update', 'editPrices', async (member) => ({
    ...(await createAccessoryInput(member)),
    changes: { salePriceKurus: 30_000 },
  })),
  defineCase('accessories.delete', 'deleteRecords', createAccessoryInput),

  defineCase('accessoryMovements.list', 'member', createAccessoryInput),
  defineCase('accessoryMovements.get', 'member', createMovementInput),
  defineCase('accessoryMovements.update', 'editPrices', async (member) => ({
    ...(await createMovementInput(member)),
    changes: { unitPriceKurus: 20_000 },
  })),
  defineCase('accessoryMovements.delete', 'deleteRecords', createMovementInput),

  defineCase('counts.list', 'member'),
  defineCase('counts.getActive', 'member'),
  defineCase('counts.get', 'member', createCountInput),
  defineCase('counts.report', 'member', createCountInput),
  defineCase('counts.listRows', 'member', async (_member, { owner }) => ({
    countId: await startCount(owner),
    section: 'not_counted',
  })),
  defineCase('counts.scan', 'member', async (_member, { owner }) => ({
    countId: await startCount(owner),
    scanId: randomUUID(),
    code: createImei(),
  })),
  defineCase('counts.getScan', 'member', createScanInput),
  defineCase('counts.undoScan', 'member', createScanInput),
  defineCase('counts.pause', 'member', createCountInput),
  defineCase('counts.resume', 'member', createCountInput),
  defineCase('counts.start', 'manageCounts', () => ({ countId: randomUUID(), canMerge: true })),
  defineCase('counts.finish', 'manageCounts', createCountInput),
  defineCase('counts.cancel', 'manageCounts', createCountInput),
];
