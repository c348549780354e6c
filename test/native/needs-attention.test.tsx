import { screen } from '@testing-library/react-native';
import { buildPushInput } from '../integration/support/push-input';
import { createOwner } from '../support/api-users';
import { purchaseDevice, sellDevice } from '../support/factories';
import { addStaff } from '../support/members';
import { createPhone, renderApp, server } from './support/render-app';

/** Pushes a staff member's sale of a device that the owner has already sold. */
async function createRejectedSale() {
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

it("offers the owner Edit on a staff member's rejected sale", async () => {
  const { owner } = await createRejectedSale();

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByRole('button', { name: /already been sold/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
});

it('shows the owner that a staff member has resubmitted a rejected sale', async () => {
  const { owner, staff, saleId } = await createRejectedSale();
  await sellDevice(staff, await purchaseDevice(owner), { saleId });

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByText("It has since been saved. Don't enter it again.")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
