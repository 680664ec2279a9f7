import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import type { HtmlViewProps } from '../../../app/src/types/adapters/views';

// Injected ahead of the page's content security policy, as react-native-webview injects its own.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** The sandbox gives the page no origin, as in a WebView. */
export function BrowserHtmlView({ ref, html, label, onMessage }: HtmlViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const bridgedHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) {
      onMessage(String(event.data));
    }
  });
  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={bridgedHtml}
      style={FRAME_STYLE}
    />
  );
}
