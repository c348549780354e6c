import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getReplicaName } from '../../apps/mobile/src/features/sync/connection-provider';
import { addMember } from '../../dev/demo/add-member';
import { createOwner, createStoreFor, signInUser } from '../support/api-users';
import { addCashEntry, listCashMovements, purchaseDevice } from '../support/factories';
import { fillField, openTab, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

it('sums only the owned stores under All stores', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { priceKurus: 1_200_000 });
  await purchaseDevice(await createStoreFor(owner, { name: 'Kordon' }), { priceKurus: 800_000 });
  const employer = await createStoreFor(await signInUser(server), { name: 'Çarşı' });
  await purchaseDevice(employer);
  await addMember(employer, owner, { role: 'staff', permissions: ['viewFinance'] });
  renderApp(createPhone(owner));

  await pressControl(/Merkez/);
  await pressControl(/All stores/);

  expect(await screen.findByLabelText('Bought · 2 devices: ₺20,000')).toBeVisible();
});

it('applies a quick action under All stores to the chosen store', async () => {
  const branch = await createStoreFor(await createOwner(server), { name: 'Kordon' });
  renderApp(createPhone(branch));
  await pressControl(/Merkez/);
  await pressControl(/All stores/);
  await screen.findByText('Net cash by store');

  await pressControl('Expense');
  const [sheetItem] = await screen.findAllByRole('button', { name: 'Kordon' });
  fireEvent.press(sheetItem);
  await fillField('Amount', '75');
  await pressControl(/₺75/);

  await waitFor(async () =>
    expect(await listCashMovements(branch)).toMatchObject([{ amountKurus: 7500 }]),
  );
});

it('saves a language chosen offline to the account after reconnecting', async () => {
  const owner = await createOwner(server);
  const phone = createPhone(owner);
  renderApp(phone);
  await openTab('More');
  act(() => phone.fakePlatform.setConnected(false));
  await screen.findByText('Offline');
  await pressControl(/Language/);
  await pressControl('Türkçe');
  await screen.findByText('İnternet yok');

  act(() => phone.fakePlatform.setConnected(true));

  await waitFor(async () => expect((await owner.api.account.get.query()).user.language).toBe('tr'));
});

it("applies the account's theme on a new phone", async () => {
  const owner = await createOwner(server);
  await owner.api.account.updatePreferences.mutate({ language: 'en', themePreference: 'dark' });

  renderApp(createPhone(owner));
  await openTab('More');

  expect(await screen.findByRole('button', { name: /Theme/ })).toHaveTextContent(/Dark/);
});

it('erases the replica when the account is deleted', async () => {
  const owner = await createOwner(server);
  await addCashEntry(owner);
  const phone = createPhone(owner);
  renderApp(phone, '/delete-account');

  await pressControl('Delete my account');
  await pressControl('Delete');
  await screen.findByText('Your account was deleted');

  const replica = await phone.sqlite.openDatabase(getReplicaName(owner.userId));
  expect(await replica.executeStatement('select id from cashMovement', [])).toEqual([]);
});
