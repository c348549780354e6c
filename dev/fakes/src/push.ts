import type { PushServices, PushToken } from '@phone-shop/mobile/services';
import { Platform } from 'react-native';
import type { FakeDependencies } from './platform';

export interface FakePushServices extends PushServices {
  fakePush: {
    token: string;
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
    badgeCount: 0,
    emitTap: (data) => (tapListener ? tapListener(data) : pendingTaps.push(data)),
  };

  return {
    fakePush,
    push: {
      getToken: async () => ({ platform, token: fakePush.token }),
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
