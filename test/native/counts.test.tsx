import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { FakeServices } from '@phone-shop/fakes';
import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../support/api-users';
import { getLabelUrl, startCount } from '../support/count-factories';
import { purchaseDevice, sellDevice } from '../support/factories';
import { fillField, openTab, pressControl } from './support/actions';
import { createPhone, renderApp, server } from './support/render-app';

const OUT_OF_VIEW_DELAY_MS = 1600;

/** Returns a store with the devices A, B and C in stock, and D sold. */
async function createStockedStore() {
  const owner = await createOwner(server);
  const [deviceA, deviceB, , deviceD] = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) =>
      purchaseDevice(owner, { device: { modelText: `Model ${name}` } }),
    ),
  );
  await sellDevice(owner, deviceD);
  return { owner, phone: createPhone(owner), deviceA, deviceB, deviceD };
}

async function openNewCount(phone: FakeServices) {
  const app = renderApp(phone, '/scan');
  await pressControl('Start count');
  await waitFor(() => expect(phone.fakeScanner.isMounted()).toBe(true));
  return app;
}

function emitFrames(phone: FakeServices, codes: string[]) {
  codes.forEach((code) => phone.fakeScanner.emitFrame(code));
}

async function expectTabRows(tabName: string, expectedTitles: string[]) {
  await pressControl(tabName, 'tab');
  await waitFor(() => {
    const titles = screen.getAllByText(/^(Model .|https:.*)$/).map((text) => text.props.children);
    expect(titles.sort()).toEqual(expectedTitles);
  });
}

it('acceptance 7: a count sorts every scan', async () => {
  const { phone, deviceA, deviceD } = await createStockedStore();
  await openNewCount(phone);

  emitFrames(phone, [getLabelUrl(deviceA)]);
  await waitForDelay(OUT_OF_VIEW_DELAY_MS);
  emitFrames(phone, [getLabelUrl(deviceA)]);
  await screen.findByText('Already scanned');
  emitFrames(phone, [getLabelUrl(deviceD), 'https://example.com/menu']);
  await screen.findByText('Unknown code');
  await pressControl('Finish');
  await pressControl('Finish count');

  await expectTabRows('Counted: 1', ['Model A']);
  expect(screen.getByLabelText('1 duplicate')).toBeVisible();
  await expectTabRows('Not counted: 2', ['Model B', 'Model C']);
  await expectTabRows('Sold but found: 1', ['Model D']);
  await expectTabRows('Unknown codes: 1', ['https://example.com/menu']);
  expect(phone.fakePlatform.playedHaptics).toEqual(['success', 'warning', 'impact', 'error']);
});

it('acceptance 8: a paused count resumes after a restart', async () => {
  const { phone, deviceA } = await createStockedStore();
  const app = await openNewCount(phone);
  phone.fakePlatform.setConnected(false);
  emitFrames(phone, [getLabelUrl(deviceA)]);
  await pressControl('Pause');
  await screen.findByText('Paused');

  app.unmount();
  renderApp(phone);
  await openTab('Scan');
  await pressControl('Resume');

  expect(await screen.findByLabelText('Counted: 1')).toBeVisible();
});

it('acceptance 12: a denied camera permission is explained', async () => {
  const phone = createPhone(await createOwner(server));
  phone.fakePlatform.permissionStatuses.camera = 'denied';
  renderApp(phone, '/scan');

  await pressControl('Open settings');

  expect(screen.getByText(/allow the camera for this app in Settings/)).toBeVisible();
  expect(phone.fakePlatform.openedUrls).toEqual(['app-settings:']);
});

it('records thirty frames of one label as one scan', async () => {
  const { phone, deviceA } = await createStockedStore();
  await openNewCount(phone);

  emitFrames(phone, Array(30).fill(getLabelUrl(deviceA)));

  await screen.findByLabelText('Counted: 1');
  expect(phone.fakeCountFeedback.playedSounds).toEqual(['counted']);
});

it('records two alternating labels as two scans', async () => {
  const { phone, deviceA, deviceB } = await createStockedStore();
  await openNewCount(phone);

  emitFrames(phone, [deviceA, deviceB, deviceA, deviceB, deviceA, deviceB].map(getLabelUrl));

  await screen.findByLabelText('Counted: 2');
  expect(phone.fakeCountFeedback.playedSounds).toEqual(['counted', 'counted']);
});

it('does not render the camera again for a scan', async () => {
  const { phone, deviceA } = await createStockedStore();
  const renderScanner = jest.spyOn(phone, 'ScannerView');
  await openNewCount(phone);
  renderScanner.mockClear();

  emitFrames(phone, [getLabelUrl(deviceA)]);

  await screen.findByLabelText('Counted: 1');
  expect(renderScanner).not.toHaveBeenCalled();
});

it('counts a typed IMEI', async () => {
  const { phone, deviceA } = await createStockedStore();
  await openNewCount(phone);

  await pressControl('Type a code');
  await fillField('IMEI or serial number', deviceA.imei);
  await pressControl('Add to count');

  expect(await screen.findByText('2 remaining')).toBeVisible();
});

it('undoes the last scan', async () => {
  const { phone, deviceA } = await createStockedStore();
  await openNewCount(phone);
  emitFrames(phone, [deviceA.imei]);
  await screen.findByText('2 remaining');

  await pressControl('Undo');

  expect(await screen.findByText('3 remaining')).toBeVisible();
});

it('leaves the camera for the report when another phone finishes the count', async () => {
  const { owner, phone } = await createStockedStore();
  const countId = await startCount(owner);
  renderApp(phone, `/counts/${countId}`);
  await screen.findByText('3 remaining');

  await owner.runMutation('counts.finish', { countId });

  expect(await screen.findByRole('tab', { name: 'Not counted: 3' })).toBeSelected();
  expect(phone.fakeCountFeedback.isSessionActive).toBe(false);
});

it.each([
  ['PDF', /^count-report-[\d-]{10}\.pdf$/],
  ['Spreadsheet', /^count-report-[\d-]{10}\.xlsx$/],
])('shares the report as a %s', async (formatName, fileNamePattern) => {
  const { owner, phone } = await createStockedStore();
  const countId = await startCount(owner);
  await owner.runMutation('counts.finish', { countId });
  renderApp(phone, `/counts/${countId}/report`);

  await pressControl('Export report');
  await pressControl(new RegExp(`^${formatName}`));

  await waitFor(() => expect(phone.fakeSharing.sharedFiles[0].fileName).toMatch(fileNamePattern));
});
