import type { WebViewServices } from '@phone-shop/mobile/services';
import type { FakeDependencies } from './platform';

export interface FakeWebViewServices extends WebViewServices {}

export function createFakeWebViewServices(_dependencies: FakeDependencies): FakeWebViewServices {
  return {};
}
