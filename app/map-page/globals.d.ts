/** The source of MapLibre's worker. buildMapPage.ts defines it. */
declare const MAPLIBRE_WORKER_SOURCE: string;

interface Window {
  /** The host of the page injects it. */
  ReactNativeWebView: { postMessage(message: string): void };
}
