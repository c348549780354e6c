import type { WebViewServices } from '@phone-shop/mobile/services';

export function createBrowserWebViewServices(fakeServices: WebViewServices): WebViewServices {
  return fakeServices;
}
