import { Asset } from 'expo-asset';
import pageModule from '../../../app/assets/map/map-page.html';
import tileArchiveModule from '../../../app/assets/map/world.pmtiles';
import type { MapAssets } from '../../../app/src/types/adapters/mapAssets';

async function downloadAsset(assetModule: number): Promise<Blob> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

/**
 * Downloads both files at once, in place of their installation with the app, so that the map works
 * after the browser goes offline. Each read by the app leaves a performance mark.
 */
export function createBrowserMapAssets(): MapAssets {
  const page = downloadAsset(pageModule);
  const tileArchive = downloadAsset(tileArchiveModule);
  // A failed download is reported by the read that needs it, not as an unhandled rejection.
  void Promise.allSettled([page, tileArchive]);

  return {
    async readPageHtml() {
      performance.mark('map:readPageHtml');
      return (await page).text();
    },
    async readTileBytes(offset, length) {
      performance.mark('map:readTileBytes', { detail: length });
      return new Uint8Array(await (await tileArchive).slice(offset, offset + length).arrayBuffer());
    },
  };
}
