import { fireEvent, screen } from '@testing-library/react-native';
import { createEmail, createOwner, signInUser } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { addStaff, inviteStaff } from '../support/members';
import { fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

it('acceptance 10: staff without viewFinance see no Cash tab and no totals', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner);

  renderApp(createPhone(await addStaff(server, owner, ['manageCounts'])));

  expect(await screen.findByText('New in stock')).toBeVisible();
  expect(screen.getByLabelText('Devices')).toBeVisible();
  expect(screen.queryByLabelText('Cash')).toBeNull();
  expect(screen.queryByText(/Net cash|Income|Bought|Sold|₺/)).toBeNull();
});

it('shows the Cash tab as soon as the owner grants viewFinance', async () => {
  const owner = await createOwner(server);
  const staff = await addStaff(server, owner);
  renderApp(createPhone(staff));
  await screen.findByText('Add first device');

  const { storeId, membershipId } = staff;
  await owner.api.memberships.update.mutate({
    storeId,
    membershipId,
    role: 'staff',
    permissions: ['viewFinance'],
  });

  expect(await screen.findByLabelText('Cash')).toBeVisible();
});

it('invites an employee with the chosen permissions', async () => {
  const email = createEmail();
  renderApp(createPhone(await createOwner(server)), '/employees');

  await pressControl('Invite employee');
  await fillField('E-mail', email.toUpperCase());
  fireEvent(screen.getByLabelText('Delete records'), 'valueChange', true);
  await pressControl('Send invitation');

  expect(await screen.findByText(email)).toBeVisible();
  expect(screen.getByText('Staff · 2 extra permissions')).toBeVisible();
});

it('lets an invited user without a store join under their own name', async () => {
  const owner = await createOwner(server);
  const invitee = await signInUser(server);
  await inviteStaff(owner, invitee.email);
  renderApp(createPhone(invitee));

  await fillField('Your name', 'Zeynep Kaya');
  await pressControl('Join store');
  await screen.findByText('Add first device');

  const [, employee] = await owner.api.memberships.list.query({ storeId: owner.storeId });
  expect(employee).toMatchObject({ name: 'Zeynep Kaya', status: 'active' });
});
