import { createOwner } from '../../support/api-users';
import { createCustomer, purchaseDevice } from '../../support/factories';
import { addStaff } from '../../support/members';
import { buildPushInput } from '../../support/push-input';
import { getNewestDevice } from '../demo-records';
import type { SceneContext } from '../scene';

async function createSeller({ server }: SceneContext) {
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner, {
    phone: '0500 000 00 77',
    nationalId: '10000000146',
    note: 'Karşıdaki kırtasiyenin sahibi',
  });
  await purchaseDevice(owner, { customerId });
  return { owner, path: `/customers/${customerId}` };
}

export async function captureCustomers({ owner, openPhone }: SceneContext) {
  const { customerId } = (await getNewestDevice(owner)).history[0];
  const { t, page, captureScreen, fillField, pressControl, scrollDown } = await openPhone(
    owner,
    '/customers',
  );
  await captureScreen('customers', '0500');
  await fillField(t('customers.searchPlaceholder'), 'xyz');
  await captureScreen('customers-no-results', t('common.noResultsTitle'));
  await pressControl(t('customers.add'));
  await fillField(t('customers.fullName'), 'Elif');
  await fillField(t('customers.phone'), '0500 000 00 10');
  await captureScreen('customer-new-duplicate', t('customers.duplicateTitles.phone'));
  await pressControl(t('customers.save'));
  await captureScreen('customer-new-confirmation', t('customers.saveAnyway'));

  await page.goto(`/customers/${customerId}`);
  await captureScreen('customer', t('customers.transactions'));
  await scrollDown();
  await captureScreen('customer-end', t('customers.erase'));
  await page.goto(`/customers/${customerId}/transactions`);
  await captureScreen('customer-transactions', t('transactions.kinds.purchase'));
}

export async function captureNoCustomers({ server, openPhone }: SceneContext) {
  const { t, captureScreen } = await openPhone(await createOwner(server), '/customers');
  await captureScreen('customers-empty', t('customers.emptyTitle'));
}

export async function captureMaskedCustomer(context: SceneContext) {
  const { owner, path } = await createSeller(context);
  const staff = await addStaff(context.server, owner);
  const { t, captureScreen, pressControl } = await context.openPhone(staff, path);
  await captureScreen('customer-masked', t('customers.transactions'));
  await pressControl(t('common.edit'));
  await captureScreen('customer-edit-masked', t('customers.nationalIdLocked'));
}

export async function captureErasure(context: SceneContext) {
  const { owner, path } = await createSeller(context);
  const { t, captureScreen, pressControl } = await context.openPhone(owner, path);
  await pressControl(t('customers.erase'));
  await captureScreen('customer-erase', t('customers.eraseTitle'));
  await pressControl(t('customers.confirmErase'));
  await captureScreen('customer-erased', t('customers.erasedMessage'));
}

export async function captureDocumentAfterErasure({ server, openPhone }: SceneContext) {
  const owner = await createOwner(server);
  const customerId = await createCustomer(owner);
  await owner.runMutation('customers.erase', { customerId });
  const pushInput = await buildPushInput(owner, 'documents.attach', {
    documentId: crypto.randomUUID(),
    type: 'other',
    mimeType: 'application/pdf',
    customerId,
  });
  await owner.api.sync.push.mutate(pushInput);
  const { t, captureScreen } = await openPhone(owner, '/needs-attention');
  await captureScreen('customer-erased-document', t('errors.CUSTOMER_ERASED'));
}
