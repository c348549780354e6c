import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { getApiUrl, nativeNetwork } from '../../apps/mobile/src/adapters/network';
import { nativePermissions } from '../../apps/mobile/src/adapters/permissions';
import { nativePushServices } from '../../apps/mobile/src/adapters/push';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { hostUri: '127.0.0.2:8081' } },
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
});

describe('getApiUrl', () => {
  it('returns the configured URL without its trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://shop.example/';

    expect(getApiUrl()).toBe('https://shop.example');
  });

  it("defaults to the bundler's host", () => {
    expect(getApiUrl()).toBe('http://127.0.0.2:3000');
  });

  it('throws without a URL or a bundler', () => {
    const expoConfig = jest.replaceProperty(Constants, 'expoConfig', null);

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
    expoConfig.restore();
  });
});

describe('subscribeToConnectivity', () => {
  const WIFI = { type: 'WIFI', isConnected: true };

  it.each([
    ['ignores an unchanged state', { ...WIFI }, [[true]]],
    ['reports a change of network type', { type: 'CELLULAR', isConnected: true }, [[true], [true]]],
    ['reports a disconnection', { type: 'NONE', isConnected: false }, [[true], [false]]],
  ])('%s', (_name, nextState, expectedCalls) => {
    const listener = jest.fn();
    nativeNetwork.subscribeToConnectivity(listener);
    const [emitState] = (addNetworkStateListener as jest.Mock).mock.lastCall;

    emitState(WIFI);
    emitState(nextState);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('getStatus', () => {
  it.each([
    ['granted', { granted: true, status: 'granted', canAskAgain: true }],
    ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
    ['denied', { granted: false, status: 'denied', canAskAgain: true }],
    ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
  ])('returns %s for %j', async (expected, response) => {
    (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

    expect(await nativePermissions.getStatus('camera')).toBe(expected);
  });
});

describe('subscribeToTaps', () => {
  const getLastResponse = Notifications.getLastNotificationResponse as jest.Mock;
  const response = { notification: { request: { content: { data: { targetType: 'device' } } } } };

  it('reports the tap that launched the app', () => {
    getLastResponse.mockReturnValue(response);
    const listener = jest.fn();

    nativePushServices.push.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ targetType: 'device' }]]);
  });

  it('clears a reported tap, so that the next subscription does not repeat it', () => {
    getLastResponse.mockReturnValue(response);

    nativePushServices.push.subscribeToTaps(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after a launch from the icon', () => {
    getLastResponse.mockReturnValue(null);
    const listener = jest.fn();

    nativePushServices.push.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('unregisterInstallation', () => {
  const unregisterForNotifications = Notifications.unregisterForNotificationsAsync as jest.Mock;

  it('unregisters from APNs or FCM', async () => {
    await nativePushServices.push.unregisterInstallation();

    expect(unregisterForNotifications).toHaveBeenCalledTimes(1);
  });

  it('removes the displayed pushes even if FCM is unreachable', async () => {
    unregisterForNotifications.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

    await Promise.allSettled([nativePushServices.push.unregisterInstallation()]);

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
