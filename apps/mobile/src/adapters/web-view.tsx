import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { WebView } from 'react-native-webview';
import type { WebViewProps, WebViewServices } from '../services';

function NativeWebView({
  url,
  label,
  bottomOffset,
  isUrlAllowed,
  onLoad,
  onError,
}: WebViewProps): ReactNode {
  // WKWebView insets its content for the keyboard. An edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <WebView
      containerStyle={
        Platform.OS === 'android' && { marginBottom: Math.max(0, keyboardHeight - bottomOffset) }
      }
      source={{ uri: url }}
      accessibilityLabel={label}
      // The library passes a URL outside `originWhitelist` to the OS without calling the filter.
      originWhitelist={['*']}
      // Android omits `isTopFrame` from some requests, so only an explicit false skips the filter.
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || isUrlAllowed(request.url)
      }
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}

export const nativeWebViewServices: WebViewServices = {
  WebView: NativeWebView,
  readCopiedText: () => getStringAsync(),
};
