import { screen } from '@testing-library/react-native';
import { createAccessory, moveAccessory } from '../support/accessory-factories';
import { createOwner } from '../support/api-users';
import { purchaseDevice, sellDevice } from '../support/factories';
import { addStaff } from '../support/members';
import { buildPushInput } from '../support/push-input';
import { createRejectedSale } from '../support/rejected-sale';
import { createPhone, renderApp, server } from './support/render-app';

it("offers the owner Edit on a staff member's rejected sale", async () => {
  const { owner } = await createRejectedSale(server);

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByRole('button', { name: /already been sold/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
});

it('shows the owner that a staff member has resubmitted a rejected sale', async () => {
  const { owner, staff, saleId } = await createRejectedSale(server);
  await sellDevice(staff, await purchaseDevice(owner), { saleId });

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByText("It has since been saved. Don't enter it again.")).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('shows the owner that a staff member has retried a rejected accessory sale', async () => {
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const accessoryId = await createAccessory(owner, { openingQuantity: 0 });
  const sale = {
    movementId: crypto.randomUUID(),
    accessoryId,
    kind: 'sale',
    quantity: 1,
    unitPriceKurus: 25_000,
    paymentMethod: 'cash',
  } as const;
  await staff.api.sync.push.mutate(await buildPushInput(staff, 'accessories.move', sale));
  await moveAccessory(owner, accessoryId, { kind: 'in' });
  await staff.runMutation('accessories.move', sale);

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByText("It has since been saved. Don't enter it again.")).toBeVisible();
});
