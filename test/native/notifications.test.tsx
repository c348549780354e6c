import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { Inbox } from '../../dev/server/inbox';
import { createOwner, createStoreFor } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { addStaff } from '../support/members';
import { fillField, openTab, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

/** Returns an owner with two unread notifications: an accepted invitation and a purchase. */
async function createNotifiedOwner() {
  const owner = await createOwner(server);
  await purchaseDevice(await addStaff(server, owner));
  return owner;
}

/** Returns an owner, and the push data of a device in their second store. */
async function createBranchDevice() {
  const owner = await createOwner(server);
  const branch = await createStoreFor(owner, { name: 'Nilüfer' });
  const { deviceId } = await purchaseDevice(branch, { device: { modelText: 'iPhone 15 Pro' } });
  return { owner, pushData: { storeId: branch.storeId, targetType: 'device', targetId: deviceId } };
}

it('opens a notification from the bell and marks it read', async () => {
  const phone = createPhone(await createNotifiedOwner());
  renderApp(phone);

  await pressControl('Notifications, 2 unread');
  await pressControl(/^Unread · Apple iPhone 13 bought/);

  expect(await screen.findByText('History')).toBeVisible();
  await waitFor(() => expect(phone.fakePush.badgeCount).toBe(1));
});

it('keeps "mark all read" across an offline restart and uploads it on reconnection', async () => {
  const owner = await createNotifiedOwner();
  const phone = createPhone(owner);
  const app = renderApp(phone, '/notifications');
  await screen.findByText('2 unread');
  phone.fakePlatform.setConnected(false);
  await pressControl('Mark all read');
  await screen.findByText("You're all caught up");

  app.unmount();
  renderApp(phone, '/notifications');
  expect(await screen.findByText("You're all caught up")).toBeVisible();
  phone.fakePlatform.setConnected(true);

  await waitFor(async () =>
    expect(await owner.api.notifications.list.query()).toMatchObject([
      { isRead: true },
      { isRead: true },
    ]),
  );
});

it('opens the target of the push that launched the app, in its store', async () => {
  const { owner, pushData } = await createBranchDevice();
  const phone = createPhone(owner);
  phone.fakePush.emitTap(pushData);

  renderApp(phone);

  expect(await screen.findByText('History')).toBeVisible();
  expect(screen.getByText('iPhone 15 Pro')).toBeVisible();
});

it('asks before a tapped push closes an edited form', async () => {
  const { owner, pushData } = await createBranchDevice();
  const phone = createPhone(owner);
  renderApp(phone, '/cash/new');
  await fillField('Amount', '500');

  phone.fakePush.emitTap(pushData);
  await pressControl('Discard');

  expect(await screen.findByText('History')).toBeVisible();
});

it('explains a push whose device was deleted', async () => {
  const owner = await createOwner(server);
  const { deviceId } = await purchaseDevice(owner);
  await owner.runMutation('devices.delete', { deviceId });
  const phone = createPhone(owner);
  phone.fakePush.emitTap({ storeId: owner.storeId, targetType: 'device', targetId: deviceId });

  renderApp(phone);

  expect(await screen.findByText(/This record was deleted/)).toBeVisible();
});

it('explains a push from a store that the user has lost', async () => {
  const phone = createPhone(await createOwner(server));
  phone.fakePush.emitTap({ storeId: randomUUID(), targetType: 'device', targetId: randomUUID() });

  renderApp(phone);

  expect(await screen.findByText(/You no longer have access to the store/)).toBeOnTheScreen();
});

it('delivers pushes once the user turns them on in the list', async () => {
  const owner = await createOwner(server);
  const phone = createPhone(owner);
  phone.fakePlatform.permissionStatuses.notifications = 'undetermined';
  renderApp(phone, '/notifications');

  await pressControl('Turn on notifications');
  await purchaseDevice(await addStaff(server, owner));

  await waitFor(async () => {
    const inbox = (await (await server.fetch(`${server.apiUrl}/dev/inbox.json`)).json()) as Inbox;
    expect(inbox.map(({ recipient }) => recipient)).toContain(phone.fakePush.token);
  });
});

it('unregisters from push at an offline sign-out', async () => {
  const phone = createPhone(await createOwner(server));
  renderApp(phone);
  await openTab('More');
  await waitFor(() => expect(phone.fakePush.isRegistered).toBe(true));
  act(() => phone.fakePlatform.setConnected(false));

  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await screen.findByLabelText('E-mail');

  expect(phone.fakePush.isRegistered).toBe(false);
});
