import type { FakeServices } from '@phone-shop/fakes';
import type { WebViewProps, WebViewServices } from '@phone-shop/mobile/services';
import type { ReactNode } from 'react';

const FAKE_PAGE_PATH = '/fake-registry.html';

/** Shows the local fake of the registry's page, whatever URL the app asks for. */
export function createBrowserWebViewServices({
  fakeWebView,
  readCopiedText,
}: FakeServices): WebViewServices {
  function BrowserWebView({ label, onLoad, onError }: WebViewProps): ReactNode {
    return (
      <iframe
        title={label}
        src={FAKE_PAGE_PATH}
        onLoad={() => (fakeWebView.isReachable ? onLoad() : onError())}
        style={{ flex: 1, border: 0 }}
      />
    );
  }

  return { WebView: BrowserWebView, readCopiedText };
}
