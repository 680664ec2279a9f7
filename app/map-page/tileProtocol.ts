import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol, type RangeResponse } from 'pmtiles';
import { addAppMessageListener, postPageMessage } from './appChannel';

const ARCHIVE_KEY = 'world';
export const TILE_URL = `pmtiles://${ARCHIVE_KEY}/{z}/{x}/{y}`;

const pendingReads = new Map<number, (base64: string) => void>();
// Both vector sources, and every overzoomed tile, read the same ranges.
const base64ByRange = new Map<string, Promise<string>>();

function requestBase64(offset: number, length: number): Promise<string> {
  const requestId = base64ByRange.size;
  postPageMessage({ type: 'readTileBytes', requestId, offset, length });
  return new Promise((resolve) => pendingReads.set(requestId, resolve));
}

async function readBytes(offset: number, length: number): Promise<RangeResponse> {
  const rangeKey = `${offset}+${length}`;
  const base64 = base64ByRange.get(rangeKey) ?? requestBase64(offset, length);
  base64ByRange.set(rangeKey, base64);
  const bytes = Uint8Array.from(atob(await base64), (character) => character.charCodeAt(0));
  return { data: bytes.buffer };
}

/** Serves TILE_URL from the archive in the app, since a WebView cannot fetch ranges of a file. */
export function registerTileProtocol(): void {
  addAppMessageListener((message) => {
    if (message.type === 'tileBytes') {
      pendingReads.get(message.requestId)?.(message.base64);
      pendingReads.delete(message.requestId);
    }
  });
  const protocol = new Protocol();
  protocol.add(new PMTiles({ getKey: () => ARCHIVE_KEY, getBytes: readBytes }));
  addProtocol('pmtiles', protocol.tile);
}
