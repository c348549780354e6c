import type { WebViewServices } from '../services';

export const nativeWebViewServices: WebViewServices = {};
