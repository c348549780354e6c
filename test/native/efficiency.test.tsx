import { screen, waitFor } from '@testing-library/react-native';
import { getCatalogModel } from '../../packages/catalog/src/catalog';
import * as catalogFormat from '../../packages/catalog/src/catalog-format';
import { createOwner } from '../support/api-users';
import { getLabelUrl } from '../support/count-factories';
import { addCashEntry, createCustomer, purchaseDevice } from '../support/factories';
import { fillField, openTab, pressControl } from './support/actions';
import { renderProfiledApp } from './support/profile-app';
import { createPhone, renderApp, server } from './support/render-app';

const NEW_IMEI = '350000007390418';
const SEARCH_LABEL = 'IMEI, serial, brand or model';

async function createStockedStore() {
  const owner = await createOwner(server);
  const deviceA = await purchaseDevice(owner, { device: { modelText: 'Model A' } });
  const deviceB = await purchaseDevice(owner, { device: { modelText: 'Model B' } });
  return { owner, phone: createPhone(owner), deviceA, deviceB };
}

/** Opens every tab, so that all of them stay mounted, and ends on Devices. */
async function openAllTabs() {
  const store = await createStockedStore();
  const app = renderProfiledApp(store.phone);
  await openTab('More');
  await openTab('Cash');
  await openTab('Scan');
  await openTab('Devices');
  await screen.findByText('In stock 2');
  return { ...store, ...app };
}

describe('a keystroke', () => {
  it('in the device search runs one query and renders no unchanged row', async () => {
    const { profileAction } = await openAllTabs();
    await fillField(SEARCH_LABEL, 'mode');

    const profile = await profileAction(() => fillField(SEARCH_LABEL, 'model'));

    expect(profile).toEqual({ queryNames: ['devices.list'], renderedTexts: [] });
  });

  it('in the sale price renders only its field, the payment section and the submit button', async () => {
    const { phone, deviceA } = await createStockedStore();
    const { profileAction } = renderProfiledApp(phone, `/devices/${deviceA.deviceId}/sell`);
    await fillField('Sale price', '14');

    const profile = await profileAction(() => fillField('Sale price', '145'));

    expect(profile).toEqual({
      queryNames: [],
      renderedTexts: [
        'Sale price',
        '₺',
        'To pay: ₺145',
        'Cash',
        'Card',
        'Transfer',
        'Split payment',
        'Credit',
        'Sell for ₺145',
      ],
    });
  });

  it('in the purchase price renders only its field and the submit button', async () => {
    const { phone } = await createStockedStore();
    const { profileAction } = renderProfiledApp(phone, `/devices/purchase?imei=${NEW_IMEI}`);
    await fillField('Purchase price', '12');

    const profile = await profileAction(() => fillField('Purchase price', '120'));

    expect(profile).toEqual({
      queryNames: [],
      renderedTexts: ['Purchase price', '₺', 'Buy for ₺120'],
    });
  });
});

describe('a scan', () => {
  it("runs only the count's queries and renders no device row", async () => {
    const { profileAction, phone, deviceA } = await openAllTabs();
    await openTab('Scan');
    phone.fakePlatform.setConnected(false);
    await pressControl('Start count');
    await waitFor(() => expect(phone.fakeScanner.isMounted()).toBe(true));

    const profile = await profileAction(() => {
      phone.fakeScanner.emitFrame(getLabelUrl(deviceA));
      return screen.findByText('Undo');
    });

    expect(profile.queryNames).toEqual(['counts.get', 'counts.getActive', 'counts.getScan']);
    expect(profile.renderedTexts).toContain('1 remaining');
    expect(profile.renderedTexts).not.toContain('Model A');
  });
});

describe('a pull', () => {
  it('renders only the row of the edited device', async () => {
    const { profileAction, owner, deviceA } = await openAllTabs();

    const profile = await profileAction(async () => {
      await owner.runMutation('devices.update', {
        deviceId: deviceA.deviceId,
        changes: { listPriceKurus: 1_500_000 },
      });
      await screen.findByText('₺15,000');
    });

    expect(profile.renderedTexts).toEqual([
      'Model A',
      expect.stringMatching(/^…\d+$/),
      '₺15,000',
      'In stock · 0 days',
    ]);
  });

  it('renders no earlier row when a list gains one', async () => {
    const { profileAction, owner } = await openAllTabs();

    const profile = await profileAction(async () => {
      await purchaseDevice(owner, { device: { modelText: 'Model C' } });
      await screen.findByText('In stock 3');
    });

    expect(profile.renderedTexts).toContain('Model C');
    expect(profile.renderedTexts).not.toContain('Model A');
  });

  it('updates a hidden list when its screen is focused', async () => {
    const { owner } = await openAllTabs();
    await openTab('Home');
    await addCashEntry(owner, { note: 'Rent' });
    await screen.findByText('Rent');

    await openTab('Cash');

    await screen.findByRole('button', { name: 'New cash entry' });
    expect(await screen.findByText('Rent')).toBeVisible();
  });
});

describe('a warm start', () => {
  async function createSyncedPhone() {
    const { phone } = await createStockedStore();
    const app = renderApp(phone);
    await screen.findByLabelText('Bought · 2 devices: ₺24,000');
    app.unmount();
    return phone;
  }

  it('reaches Home while no request is answered', async () => {
    const phone = await createSyncedPhone();

    renderApp({
      ...phone,
      network: { ...phone.network, fetch: () => new Promise(() => undefined) },
    });

    expect(await screen.findByLabelText('Bought · 2 devices: ₺24,000')).toBeVisible();
  });

  it('parses neither the catalog nor the label font', async () => {
    const parseCatalogLine = jest.spyOn(catalogFormat, 'parseCatalogLine');
    const phone = await createSyncedPhone();
    const readLabelFont = jest.spyOn(phone.printing, 'readLabelFont');

    renderApp(phone);
    await screen.findByLabelText('Bought · 2 devices: ₺24,000');

    expect(readLabelFont).not.toHaveBeenCalled();
    expect(parseCatalogLine).not.toHaveBeenCalled();
    // The catalog is parsed once, so this call shows that no import or earlier test parsed it.
    getCatalogModel('');
    expect(parseCatalogLine).toHaveBeenCalled();
  });
});

describe('the taps from Home', () => {
  it('are 4 for a plain sale', async () => {
    renderApp((await createStockedStore()).phone);

    await pressControl('Sell');
    await pressControl(/In stock/);
    await fillField('Sale price', '14500');
    await pressControl('Sell for ₺14,500');
    await pressControl('Done');

    expect(await screen.findByLabelText('Sold · 1 device: ₺14,500')).toBeVisible();
  });

  it('are 6 for a purchase of a known model', async () => {
    const { owner, phone } = await createStockedStore();
    await createCustomer(owner, { fullName: 'Elif Şahin' });
    renderApp(phone);

    await pressControl('Buy');
    await fillField('IMEI', NEW_IMEI);
    await pressControl('Continue');
    await pressControl('Model A');
    await fillField('Purchase price', '12000');
    await pressControl(/Choose seller/);
    await pressControl(/Elif Şahin/);
    await pressControl('Buy for ₺12,000');

    expect(await screen.findByRole('button', { name: 'Done' })).toBeVisible();
  });
});
