import type { ComponentType } from 'react';

export interface WebViewProps {
  url: string;
  /** The accessibility label. */
  label: string;
  /** The distance from the view to the bottom of the screen, for keyboard avoidance. */
  bottomOffset: number;
  /** Decides whether the main frame may navigate to a URL. */
  isUrlAllowed: (url: string) => boolean;
  onLoad: () => void;
  /** Reports a network error, an HTTP error or a terminated web process. `onLoad` may follow it. */
  onError: () => void;
}

export interface WebViewServices {
  /** Shows a page. It gives the app no access to the page's content. */
  WebView: ComponentType<WebViewProps>;
  /** Returns what the user copied, or an empty string. iOS asks the user's permission first. */
  readCopiedText: () => Promise<string>;
}
