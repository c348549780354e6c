import { screen } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { sellOnCredit } from '../support/deal-factories';
import { createCustomer, createImei, purchaseDevice } from '../support/factories';
import { chooseTypedModel, fillField, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

async function openSale() {
  const owner = await createOwner(server);
  await createCustomer(owner);
  const { deviceId } = await purchaseDevice(owner, { device: { listPriceKurus: 4_200_000 } });
  renderApp(createPhone(owner), `/devices/${deviceId}/sell`);
}

it('sells against a trade-in, with a payment and the rest on credit', async () => {
  await openSale();
  await pressControl('Add trade-in');
  await fillField('IMEI', createImei());
  await pressControl('Continue');
  await chooseTypedModel('Model X');
  await fillField('Trade-in value', '18000');
  await pressControl('Take it for ₺18,000');
  await screen.findByText('To pay: ₺24,000');

  await pressControl('Credit');
  await fillField('Cash', '19000');
  await pressControl(/Choose buyer/);
  await pressControl(/Elif Şahin/);
  await pressControl('Sell · ₺24,000 to pay');

  await screen.findByText('Sale saved');
  expect(screen.getByText('₺5,000')).toBeVisible();
});

it('names the missing amount when split payments do not add up', async () => {
  await openSale();
  await pressControl('Split payment');
  await fillField('Card', '40000');

  await pressControl('Sell for ₺42,000');

  expect(await screen.findByText(/₺2,000 is still unpaid/)).toBeVisible();
});

it('collects part of a balance', async () => {
  const owner = await createOwner(server);
  await sellOnCredit(owner);
  renderApp(createPhone(owner), '/receivables');
  await pressControl(/Elif Şahin/);

  await fillField('Amount', '2000');
  await pressControl('Collect ₺2,000');

  expect(await screen.findByLabelText('Balance: ₺3,000')).toBeVisible();
});
