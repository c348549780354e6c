import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import { createEmail, createOwner, readLatestCode } from '../support/api-users';
import { purchaseDevice } from '../support/factories';
import { fillField, openTab, pressControl } from './support/actions';
import { mockKeychain, mockKeyValueStore } from './support/mock-native-modules';
import { server } from './support/render-app';

const { getLocales } = jest.requireMock('expo-localization');
const { CameraView } = jest.requireMock('expo-camera');

const IMEI = '350000007390418';

let RootComponent: ComponentType;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  globalThis.fetch = server.fetch;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const [, getComponent] = registerComponent.mock.lastCall!;
  RootComponent = getComponent();
});

beforeEach(() => {
  mockKeychain.clear();
  mockKeyValueStore.clear();
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
});

async function createSignedInOwner() {
  const owner = await createOwner(server);
  const { token, userId, email, expiresAt } = owner;
  const state = { credentials: { token, userId, email, expiresAt } };
  mockKeychain.set('session', JSON.stringify({ state }));
  return owner;
}

it("starts in the phone's language", async () => {
  getLocales.mockReturnValue([{ languageCode: 'tr' }]);

  render(<RootComponent />);

  expect(await screen.findByLabelText('E-posta')).toBeVisible();
});

it('stores the session token in the keychain only', async () => {
  const email = createEmail();
  render(<RootComponent />);

  await fillField('E-mail', email);
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
  await fillField('Sign-in code', await readLatestCode(server, email));
  await screen.findByLabelText('Store name');

  expect(mockKeychain.get('session')).toContain('"token"');
  expect([...mockKeyValueStore.values()].join()).not.toContain('"token"');
});

it('opens a synced device whose IMEI the camera reads', async () => {
  await purchaseDevice(await createSignedInOwner(), { device: { imei: IMEI } });
  render(<RootComponent />);
  await openTab('Devices');
  await pressControl('Scan barcode');

  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'barcodeScanned', { data: IMEI });

  expect(await screen.findByText('History')).toBeVisible();
});
