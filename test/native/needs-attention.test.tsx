import { screen } from '@testing-library/react-native';
import { createAccessory } from '../support/accessory-factories';
import { createOwner } from '../support/api-users';
import { sellOnCredit } from '../support/deal-factories';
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

const INPUT_BUILDERS = {
  'payments.add': async (owner) => ({
    paymentId: crypto.randomUUID(),
    saleId: (await sellOnCredit(owner)).saleId,
    amountKurus: 100_000,
  }),
  async 'devices.addRepair'(owner) {
    const { deviceId, purchaseId } = await purchaseDevice(owner);
    return {
      movementId: crypto.randomUUID(),
      deviceId,
      expectedPurchaseId: purchaseId,
      amountKurus: 80_000,
    };
  },
  'cash.add': async () => ({
    movementId: crypto.randomUUID(),
    category: 'expense',
    direction: 'out',
    amountKurus: 50_000,
  }),
  async 'devices.return'(owner) {
    const { deviceId, saleId } = await sellDevice(owner, await purchaseDevice(owner));
    return {
      returnId: crypto.randomUUID(),
      deviceId,
      expectedSaleId: saleId,
      expectedRefundKurus: 1_450_000,
    };
  },
  async 'devices.writeOff'(owner) {
    const { deviceId, purchaseId } = await purchaseDevice(owner);
    return {
      writeOffId: crypto.randomUUID(),
      deviceId,
      expectedPurchaseId: purchaseId,
      reason: 'lost',
    };
  },
  'accessories.create': async () => ({
    accessoryId: crypto.randomUUID(),
    name: 'Kılıf',
    salePriceKurus: 25_000,
  }),
  'accessories.move': async (owner) => ({
    movementId: crypto.randomUUID(),
    accessoryId: await createAccessory(owner),
    kind: 'sale',
    quantity: 1,
    unitPriceKurus: 25_000,
  }),
  'accessories.correctQuantity': async (owner) => ({
    movementId: crypto.randomUUID(),
    accessoryId: await createAccessory(owner, { openingQuantity: 10 }),
    expectedQuantity: 10,
    quantity: 9,
    note: 'Sayım farkı',
  }),
  'customers.create': async () => ({ customerId: crypto.randomUUID(), fullName: 'Elif Şahin' }),
  'documents.attach': async (owner) => ({
    documentId: crypto.randomUUID(),
    deviceId: (await purchaseDevice(owner)).deviceId,
    type: 'photo',
    mimeType: 'image/jpeg',
  }),
};

/** Pushes a valid mutation as a removed member, which the server rejects for any operation. */
async function createRejectedMutation(name: string) {
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  const input = await INPUT_BUILDERS[name](owner);
  const pushInput = await buildPushInput(staff, name, input);
  await owner.api.memberships.remove.mutate({
    storeId: owner.storeId,
    membershipId: staff.membershipId,
  });
  await staff.api.sync.push.mutate(pushInput);
  return { owner, input };
}

it('offers the owner Try again on a rejected return that nobody has retried', async () => {
  const { owner } = await createRejectedMutation('devices.return');

  renderApp(createPhone(owner), '/needs-attention');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

it.each(Object.keys(INPUT_BUILDERS))(
  'shows the owner that a staff member has retried a rejected %s',
  async (name) => {
    const { owner, input } = await createRejectedMutation(name);
    const staff = await addStaff(server, owner, ['deleteRecords']);
    await staff.runMutation(name, input);

    renderApp(createPhone(owner), '/needs-attention');

    expect(await screen.findByText("It has since been saved. Don't enter it again.")).toBeVisible();
  },
);
