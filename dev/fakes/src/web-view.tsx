import type { WebViewProps, WebViewServices } from '@phone-shop/mobile/services';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { FakeDependencies } from './platform';

export interface FakeWebViewServices extends WebViewServices {
  /** While `isReachable` is false, every new page load fails. */
  fakeWebView: { isReachable: boolean };
}

export function createFakeWebViewServices({ fakePlatform }: FakeDependencies): FakeWebViewServices {
  const fakeWebView = { isReachable: true };

  function FakeWebView({ url, onLoad, onError }: WebViewProps): ReactNode {
    const finishLoad = useEffectEvent(() => (fakeWebView.isReachable ? onLoad() : onError()));
    useEffect(() => finishLoad(), []);
    return <Text>{url}</Text>;
  }

  return {
    fakeWebView,
    WebView: FakeWebView,
    readCopiedText: async () => fakePlatform.clipboardText,
  };
}
