import { screen } from '@testing-library/react-native';
import { purchaseDevice, sellDevice } from '../support/factories';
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
