import { act, screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { purchaseDevice, sellDevice } from '../support/factories';
import { pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

it('opens Insights on the period of the link', async () => {
  const owner = await createOwner(server);
  const device = await purchaseDevice(owner, {}, '2025-03-01T10:00:00.000Z');
  await sellDevice(owner, device, {}, '2025-03-02T10:00:00.000Z');

  renderApp(createPhone(owner), '/insights?startDate=2025-03-01&endDate=2025-03-11');

  expect(await screen.findByLabelText('Profit · 1–10 Mar 2025: ₺2,500')).toBeVisible();
});

it('opens only the devices of an age band', async () => {
  const owner = await createOwner(server);
  await purchaseDevice(owner, { device: { modelText: 'iPhone 8' } }, '2025-03-01T10:00:00.000Z');
  await purchaseDevice(owner, { device: { modelText: 'iPhone 16' } });
  renderApp(createPhone(owner), '/insights');

  await pressControl(/90\+ days/);

  await screen.findByText('iPhone 8');
  expect(screen.queryByText('iPhone 16')).toBeNull();
});

it('shares a purchase agreement as a PDF file', async () => {
  const owner = await createOwner(server);
  const device = { imei: '350000007390418' };
  const { purchaseId } = await purchaseDevice(owner, { device }, '2025-03-01T10:00:00.000Z');
  const phone = createPhone(owner);
  renderApp(phone, `/transactions/${purchaseId}`);

  await pressControl(/Purchase agreement/);
  await pressControl(/Share as PDF/);

  await waitFor(() =>
    expect(phone.fakeSharing.sharedFiles).toMatchObject([
      { fileName: 'purchase-agreement-2025-03-01-90418.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

it('prints the history report from the device menu while offline', async () => {
  const owner = await createOwner(server);
  const { deviceId, imei } = await purchaseDevice(owner);
  const phone = createPhone(owner);
  renderApp(phone, `/devices/${deviceId}`);
  await pressControl('More actions');
  act(() => phone.fakePlatform.setConnected(false));

  await pressControl(/Device history report/);
  await pressControl(/On A4 paper/);

  await waitFor(() => expect(phone.fakeSharing.printedHtml[0]).toContain(imei));
});
