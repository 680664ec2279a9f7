import { parseAppMessage, type AppMessage, type PageMessage } from '../src/models/map/mapProtocol';

export function postPageMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addAppMessageListener(listener: (message: AppMessage) => void): void {
  // iOS dispatches the event on window, and Android on document, from where it does not bubble.
  window.addEventListener(
    'message',
    (event) => {
      const message = parseAppMessage(String(event.data));
      if (message) {
        listener(message);
      }
    },
    { capture: true },
  );
}
