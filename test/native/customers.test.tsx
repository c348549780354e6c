import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { createCustomer, createImei } from '../support/factories';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

it('offers the existing customer when a new seller has the same phone number', async () => {
  const owner = await createOwner(server);
  await createCustomer(owner, { fullName: 'Elif Şahin', phone: '0500 000 00 77' });
  renderApp(createPhone(owner), `/devices/purchase?imei=${createImei()}`);
  await pressControl(/Choose seller/);
  await pressControl(/New customer/);
  await fillField('Phone', '+90 500 000 0077');
  await screen.findByText('This phone number is already saved');

  await pressControl(/Elif Şahin/);

  expect(await screen.findByLabelText('Remove seller')).toBeVisible();
});

it("saves only the edited field of a customer, keeping another phone's change", async () => {
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  renderApp(createPhone(owner), `/customers/${customerId}`);
  await pressControl('Edit');
  await fillField('Full name', 'Elif Işık');
  await owner.runMutation('customers.update', { customerId, changes: { note: 'Komşu' } });

  await pressControl('Save changes');

  await waitFor(async () =>
    expect(await owner.runQuery('customers.get', { customerId })).toMatchObject({
      fullName: 'Elif Işık',
      note: 'Komşu',
    }),
  );
});
