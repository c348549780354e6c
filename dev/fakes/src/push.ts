import type { PushServices, PushToken } from '@phone-shop/mobile/services';
import { Platform } from 'react-native';
import type { FakeDependencies } from './platform';

export interface FakePushServices extends PushServices {
  fakePush: {
    token: string;
    /** Whether the phone would display a push that is sent to `token`. */
    isRegistered: boolean;
    badgeCount: number;
    /** Taps a push. Before the app is rendered, this is the tap that launches it. */
    emitTap(data: unknown): void;
  };
}

export function createFakePushServices({ random }: FakeDependencies): FakePushServices {
  const platform: PushToken['platform'] = Platform.OS === 'android' ? 'android' : 'ios';
  const pendingTaps: unknown[] = [];
  let tapListener: ((data: unknown) => void) | null = null;

  const fakePush: FakePushServices['fakePush'] = {
    token: `fake-${random.createId()}`,
    isRegistered: false,
    badgeCount: 0,
    emitTap: (data) => (tapListener ? tapListener(data) : pendingTaps.push(data)),
  };

  return {
    fakePush,
    push: {
      async getToken() {
        fakePush.isRegistered = true;
        return { platform, token: fakePush.token };
      },
      async unregisterInstallation() {
        fakePush.isRegistered = false;
      },
      subscribeToTokenChanges: () => () => undefined,
      subscribeToTaps(listener) {
        tapListener = listener;
        pendingTaps.splice(0).forEach((data) => listener(data));
        return () => {
          tapListener = null;
        };
      },
      setBadgeCount(badgeCount) {
        fakePush.badgeCount = badgeCount;
      },
    },
  };
}
