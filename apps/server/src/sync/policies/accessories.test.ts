import { createAccessory, getAccessory, moveAccessory } from '@phone-shop/test/accessory-factories';
import { createOwner } from '@phone-shop/test/api-users';
import { listCashMovements } from '@phone-shop/test/factories';
import { addStaff } from '@phone-shop/test/members';
import { createTestPhone } from '@phone-shop/test/test-phone';
import { createTestServer } from '@phone-shop/test/test-server';
import { expect, it } from 'vitest';

it('sends no accessory cost to staff without viewFinance', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const accessoryId = await createAccessory(owner);
  await moveAccessory(owner, accessoryId, { kind: 'in', unitPriceKurus: 1_234_567 });
  const movementId = await moveAccessory(staff, accessoryId);

  const page = await staff.api.sync.pull.query({
    storeId: staff.storeId,
    storeEpoch: null,
    cursor: null,
    pendingRows: [],
  });

  expect(JSON.stringify(page)).toContain(movementId);
  expect(JSON.stringify(page)).not.toContain('1234567');
});

it('records the unit cost of an offline sale by staff who cannot see it', async () => {
  const server = await createTestServer();
  const owner = await createOwner(server);
  const accessoryId = await createAccessory(owner, { costPriceKurus: 9000 });
  const phone = await createTestPhone(await addStaff(server, owner));
  const movementId = await moveAccessory(phone, accessoryId);

  await phone.syncAll();

  expect(await owner.runQuery('accessoryMovements.get', { movementId })).toMatchObject({
    unitCostKurus: 9000,
  });
});

it('rejects the later of two offline sales of the last unit', async () => {
  const owner = await createOwner(await createTestServer());
  const accessoryId = await createAccessory(owner, { openingQuantity: 1 });
  const earlyPhone = await createTestPhone(owner);
  const latePhone = await createTestPhone(owner);
  await moveAccessory(earlyPhone, accessoryId, { unitPriceKurus: 25_000 });
  await moveAccessory(latePhone, accessoryId, { unitPriceKurus: 30_000 });

  await earlyPhone.syncAll();
  await latePhone.syncAll();

  expect(await latePhone.runQuery('rejectedMutations.list', {})).toMatchObject([
    { errorCode: 'INSUFFICIENT_STOCK' },
  ]);
  expect(await getAccessory(latePhone, accessoryId)).toMatchObject({ quantity: 0 });
  expect(await listCashMovements(latePhone)).toMatchObject([{ amountKurus: 25_000 }]);
});
