import { act, screen } from '@testing-library/react-native';
import { createAccessory, moveAccessory } from '../support/accessory-factories';
import { createOwner } from '../support/api-users';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

async function renderAccessory(openingQuantity: number) {
  const owner = await createOwner(server);
  const accessoryId = await createAccessory(owner, { openingQuantity });
  renderApp(createPhone(owner), `/accessories/${accessoryId}`);
}

it('acceptance 9: a sale of more than the stock is blocked', async () => {
  await renderAccessory(2);
  await pressControl('Sale');

  await fillField('Quantity', '3');
  await pressControl('Sell for ₺750');

  expect(await screen.findByText('Not enough stock')).toBeVisible();
  expect(screen.getByText('2 in stock')).toBeVisible();
});

it('sells a cable in three taps from Home, while offline', async () => {
  const owner = await createOwner(server);
  await createAccessory(owner, { openingQuantity: 10 });
  const phone = createPhone(owner);
  renderApp(phone);
  await screen.findByRole('button', { name: 'Accessory' });
  act(() => phone.fakePlatform.setConnected(false));

  await pressControl('Accessory');
  await pressControl(/USB-C kablo/);
  await pressControl('Sell for ₺250');

  expect(await screen.findByRole('button', { name: /9 in stock/ })).toHaveTextContent(/Pending/);
});

it('requires a note for a correction', async () => {
  await renderAccessory(2);
  await pressControl('Correction');

  await pressControl('Decrease quantity');
  await pressControl('Correct the stock');

  expect(await screen.findByText('Write why the stock is being corrected.')).toBeVisible();
});

it('returns the units of a deleted sale to the stock', async () => {
  const owner = await createOwner(server);
  const accessoryId = await createAccessory(owner, { openingQuantity: 10 });
  await moveAccessory(owner, accessoryId, { quantity: 4 });
  renderApp(createPhone(owner), `/accessories/${accessoryId}`);
  await pressControl(/₺250 each/);

  await pressControl('Delete');
  await screen.findByText('Delete this movement?');
  await pressControl('Delete');

  expect(await screen.findByLabelText('In stock: 10')).toBeVisible();
});

it('adds a cost to opening stock that has none', async () => {
  const owner = await createOwner(server);
  const accessoryId = await createAccessory(owner, { costPriceKurus: null });
  const { items } = await owner.runQuery('accessoryMovements.list', { accessoryId });
  renderApp(createPhone(owner), `/accessories/movements/${items[0].id}`);
  await pressControl('Correct');

  await fillField('Unit cost', '90');
  await pressControl('Save changes');

  expect(await screen.findByText('₺90')).toBeVisible();
});
