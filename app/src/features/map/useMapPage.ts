import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import {
  parsePageMessage,
  type AppMessage,
  type GestureMessage,
} from '../../models/map/mapProtocol';
import type { HtmlViewHandle } from '../../types/adapters/views';

const RENDER_TIMEOUT_MS = 20_000;

type MapPageStatus = 'loading' | 'started' | 'rendered' | 'failed';

interface MapPage {
  status: MapPageStatus;
  /** A timeout is not a failure: a page that is off screen renders only once it is shown. */
  hasTimedOut: boolean;
  /** Null until the page's asset has been read. */
  html: string | null;
  htmlViewRef: RefObject<HtmlViewHandle | null>;
  postMessage: (message: AppMessage) => void;
  handleMessage: (text: string) => void;
  handleFailure: () => void;
}

/** Loads the map page, serves its tile reads, and forwards its gestures to onGesture. */
export function useMapPage(onGesture?: (message: GestureMessage) => void): MapPage {
  const { mapAssets } = useAdapters();
  const htmlViewRef = useRef<HtmlViewHandle>(null);
  const [html, setHtml] = useState<string | null>(null);
  const [status, setStatus] = useState<MapPageStatus>('loading');
  const [hasFailed, setHasFailed] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    mapAssets.readPageHtml().then(setHtml, handleFailure);
  }, [mapAssets, handleFailure]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasTimedOut(true), RENDER_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const postMessage = useCallback((message: AppMessage) => {
    htmlViewRef.current?.postMessage(JSON.stringify(message));
  }, []);

  async function sendTileBytes(requestId: number, offset: number, length: number): Promise<void> {
    const bytes = await mapAssets.readTileBytes(offset, length);
    const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    postMessage({ type: 'tileBytes', requestId, base64 });
  }

  function handleMessage(text: string): void {
    const message = parsePageMessage(text);
    if (!message) {
      return;
    }
    switch (message.type) {
      case 'started':
      case 'rendered':
        setStatus(message.type);
        break;
      case 'failed':
        handleFailure();
        break;
      case 'readTileBytes':
        sendTileBytes(message.requestId, message.offset, message.length).catch(handleFailure);
        break;
      default:
        onGesture?.(message);
    }
  }

  return {
    status: hasFailed ? 'failed' : status,
    hasTimedOut,
    html,
    htmlViewRef,
    postMessage,
    handleMessage,
    handleFailure,
  };
}
