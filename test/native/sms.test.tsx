import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { UNREACHABLE_PHONE_NUMBER } from '../../dev/server/fake-sms-sender';
import { createOwner, readLatestCode } from '../support/api-users';
import { createImei } from '../support/factories';
import {
  createIncorrectCode,
  createPhoneNumber,
  purchaseFromSeller,
} from '../support/sms-purchases';
import { chooseTypedModel, createSeller, fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

async function purchaseWithSms(sellerPhoneNumber: string) {
  renderApp(createPhone(await createOwner(server)), `/devices/purchase?imei=${createImei()}`);
  await chooseTypedModel('Model X');
  await fillField('Purchase price', '12,000');
  await createSeller('Mert Yıldız', sellerPhoneNumber);
  await screen.findByText(/Sends a code to/);
  fireEvent(screen.getByLabelText('SMS confirmation'), 'valueChange', true);
  await pressControl('Buy for ₺12,000');
}

async function openPurchasedDevice() {
  await pressControl(/Model X/);
  await screen.findByText('Bought from Mert Yıldız');
}

function waitForSmsStatus(expectedStatus: RegExp) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: 'Seller SMS' })).toHaveTextContent(expectedStatus),
  );
}

it('acceptance 4: the code from the SMS verifies the purchase', async () => {
  const phoneNumber = createPhoneNumber();
  await purchaseWithSms(phoneNumber);
  await screen.findByRole('button', { name: 'Verify' });

  await fillField('Confirmation code', await readLatestCode(server, phoneNumber));

  await openPurchasedDevice();
  await waitForSmsStatus(/Verified/);
});

it('acceptance 5: skipping the SMS keeps the purchase', async () => {
  await purchaseWithSms(createPhoneNumber());
  await screen.findByLabelText('Confirmation code');

  await pressControl('Skip');

  await openPurchasedDevice();
  await waitForSmsStatus(/Skipped/);
});

it('keeps the purchase when the SMS cannot be sent', async () => {
  await purchaseWithSms(UNREACHABLE_PHONE_NUMBER);
  await screen.findByText('SMS could not be sent');

  await pressControl('Continue without it');

  await openPurchasedDevice();
  await waitForSmsStatus(/Failed/);
});

it('sends and verifies a code later from Device detail', async () => {
  const owner = await createOwner(server);
  const phone = createPhoneNumber();
  const { deviceId } = await purchaseFromSeller(server, owner, { phone });
  renderApp(createPhone(owner), `/devices/${deviceId}`);
  await pressControl(/Seller SMS/);
  await pressControl('Send code');
  await screen.findByLabelText('Confirmation code');

  await fillField('Confirmation code', await readLatestCode(server, phone));

  await waitForSmsStatus(/Verified/);
});

it('shows the remaining attempts after an incorrect code', async () => {
  const owner = await createOwner(server);
  const purchase = await purchaseFromSeller(server, owner, { phone: createPhoneNumber() });
  const code = await purchase.sendCode();
  renderApp(createPhone(owner), `/transactions/${purchase.purchaseId}/confirm`);

  await fillField('Confirmation code', createIncorrectCode(code));

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
  expect(await screen.findByText(/4 attempts left/)).toBeVisible();
});

it('disables the SMS toggle for a seller without a Turkish mobile number', async () => {
  renderApp(createPhone(await createOwner(server)), `/devices/purchase?imei=${createImei()}`);

  await createSeller('Mert Yıldız', '0212 000 00 00');

  expect(await screen.findByText('The seller needs a Turkish mobile number.')).toBeVisible();
  expect(screen.getByLabelText('SMS confirmation')).toBeDisabled();
});
