import { setWorkerUrl } from 'maplibre-gl';
import { addAppMessageListener, postPageMessage } from './appChannel';
import { MapController } from './MapController';
import { registerTileProtocol } from './tileProtocol';

window.addEventListener('error', () => postPageMessage({ type: 'failed' }));

// The ".cjs" ending makes MapLibre start a classic worker; a page with no origin cannot start a
// module worker from a blob.
const workerBlob = new Blob([MAPLIBRE_WORKER_SOURCE], { type: 'text/javascript' });
setWorkerUrl(`${URL.createObjectURL(workerBlob)}#.cjs`);
registerTileProtocol();

let controller: MapController | undefined;
addAppMessageListener((message) => {
  if (message.type === 'setAppearance') {
    controller ??= new MapController(message.appearance);
  }
  controller?.handleMessage(message);
});
postPageMessage({ type: 'started' });
