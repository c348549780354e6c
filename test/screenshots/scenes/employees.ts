import {
  createOwner,
  createStoreFor,
  signInUser,
  type ServerAddress,
} from '../../support/api-users';
import { addStaff, inviteStaff } from '../../support/members';
import { LONG_PERSON_NAME } from '../extreme-values';
import type { SceneContext } from '../scene';

async function createNamedOwner(server: ServerAddress, storeName = 'Kordon İletişim') {
  const owner = await createStoreFor(await signInUser(server), { name: storeName });
  await owner.api.account.rename.mutate({ name: 'Kemal Aydın' });
  return owner;
}

export async function captureInviting({ server, openPhone }: SceneContext) {
  const owner = await createNamedOwner(server);
  const { t, captureScreen, fillField, pressControl, pressRow } = await openPhone(
    owner,
    '/employees',
  );
  await captureScreen('employees-empty', t('employees.emptyTitle'));
  await pressControl(t('employees.invite'));
  await captureScreen('employees-invite', t('employees.permissionsTitle'));
  await fillField(t('auth.email'), owner.email);
  await pressControl(t('employees.send'));
  await captureScreen('employees-invite-duplicate', t('errors.ALREADY_MEMBER'));
  await fillField(t('auth.email'), 'Deniz.Aksoy@example.com');
  await pressControl(t('employees.send'));
  await pressRow('deniz.aksoy@example.com');
  await captureScreen('employees-invited', t('employees.resend'));
  await pressControl(t('employees.resend'));
  await captureScreen('employees-resend-too-soon', t('employees.resendTooSoon'));
}

export async function captureEmployees({ server, isExtreme, openPhone }: SceneContext) {
  const owner = await createNamedOwner(server);
  const staff = await addStaff(server, owner, ['manageCounts']);
  const name = isExtreme ? LONG_PERSON_NAME : 'Zeynep Kaya';
  await staff.api.account.rename.mutate({ name });
  await inviteStaff(owner, 'mert.yildiz@example.com');

  const { t, page, captureScreen, pressControl, pressRow, setConnected } = await openPhone(
    owner,
    '/employees',
  );
  await captureScreen('employees', t('employees.pendingTitle'));
  await pressRow('Kemal Aydın');
  await captureScreen('employees-only-owner', t('employees.onlyOwner'));
  await page.goBack();
  await pressRow(name);
  await captureScreen('employees-detail', t('employees.permissionsTitle'));
  await pressControl(t('employees.roles.owner'), 'radio');
  await pressControl(t('common.saveChanges'));
  await captureScreen('employees-make-owner', t('employees.makeOwnerTitle', { name }));
  await pressControl(t('employees.makeOwner'));
  await pressRow(name);
  await pressControl(t('employees.removal.active.action'));
  await captureScreen('employees-remove', t('employees.removal.active.message'));
  await pressControl(t('employees.removal.active.action'));
  await page.waitForURL('/employees');
  await page.getByText(name, { exact: true }).first().waitFor({ state: 'detached' });
  await setConnected(false);
  await captureScreen('employees-offline', t('settings.needsConnection'));
}

export async function captureNewUserInvitation({ server, openPhone }: SceneContext) {
  const invitee = await signInUser(server);
  await inviteStaff(await createNamedOwner(server), invitee.email);
  const { t, captureScreen, pressControl } = await openPhone(invitee);
  await captureScreen('invitation-new-user', t('employees.accept'));
  await pressControl(t('employees.accept'));
  await captureScreen('invitation-joined', t('devices.addFirst'));
}

export async function captureExistingUserInvitation({ server, openPhone }: SceneContext) {
  const invitee = await createOwner(server);
  await invitee.api.account.rename.mutate({ name: 'Deniz Aksoy' });
  const { t, captureScreen, pressControl, pressRow } = await openPhone(invitee, '/invitations');
  await captureScreen('invitation-empty', t('employees.noInvitationsTitle'));
  await pressControl(t('common.goHome'));

  const storeName = 'Çarşı Telefon';
  await inviteStaff(await createNamedOwner(server), invitee.email);
  await inviteStaff(await createNamedOwner(server, storeName), invitee.email);
  await captureScreen('invitation-notice', t('employees.invitationNotice', { storeName }));
  await pressRow(storeName);
  await captureScreen('invitation-existing-user', t('employees.accept'));
  await pressControl(t('employees.accept'));
  await captureScreen('invitation-switched', t('employees.accepted', { storeName }));
}
