import { createOwner, type ServerAddress } from './api-users';
import { purchaseDevice, sellDevice } from './factories';
import { addStaff } from './members';
import { buildPushInput } from './push-input';

/** Pushes a staff member's sale of a device that the owner has already sold. */
export async function createRejectedSale(server: ServerAddress) {
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const device = await purchaseDevice(owner);
  const saleId = crypto.randomUUID();
  await sellDevice(owner, device);
  const pushInput = await buildPushInput(staff, 'devices.sell', {
    saleId,
    deviceId: device.deviceId,
    expectedPurchaseId: device.purchaseId,
    priceKurus: 1_400_000,
    payments: [{ paymentMethod: 'cash', amountKurus: 1_400_000 }],
  });
  await staff.api.sync.push.mutate(pushInput);
  return { owner, staff, saleId };
}
