import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import pageModule from '../../assets/map/map-page.html';
import tileArchiveModule from '../../assets/map/world.pmtiles';
import type { MapAssets } from '../types/adapters/mapAssets';

/** Uses no network in a release: iOS reads the app bundle, and Android copies to the cache. */
async function downloadAssetFile(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset ${asset.name} has no localUri after downloadAsync`);
  }
  return new File(localUri);
}

async function getAssetFile(assetModule: number): Promise<File> {
  const asset = Asset.fromModule(assetModule);
  const file = await downloadAssetFile(asset);
  // An Asset never downloads twice, but Android can empty the cache while the app runs.
  return file.exists ? file : downloadAssetFile(new Asset(asset));
}

export const nativeMapAssets: MapAssets = {
  async readPageHtml() {
    return (await getAssetFile(pageModule)).text();
  },

  async readTileBytes(offset, length) {
    // The default mode also writes, which iOS refuses inside the app bundle.
    const handle = (await getAssetFile(tileArchiveModule)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
};
