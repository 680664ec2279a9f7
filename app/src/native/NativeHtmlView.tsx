import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../types/adapters/views';

// The library opens a URL outside this list in the system browser. Listing every origin leaves the
// decision to onShouldStartLoadWithRequest, which refuses all but the page itself.
const ORIGIN_WHITELIST = ['*'];
const PAGE_URL = 'about:blank';

export function NativeHtmlView({
  ref,
  html,
  label,
  onMessage,
  onFailure,
  onTerminate,
}: HtmlViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={() => onFailure()}
      onContentProcessDidTerminate={() => onTerminate()}
      onRenderProcessGone={() => onTerminate()}
      // Android: keeps a parent ScrollView from taking over a drag that starts on the page.
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      scrollEnabled={false}
      bounces={false}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      textInteractionEnabled={false}
    />
  );
}
