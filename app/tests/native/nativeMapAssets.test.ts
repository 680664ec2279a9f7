import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';
import { nativeMapAssets } from '../../src/native/nativeMapAssets';

jest.mock('../../assets/map/map-page.html', () => 'page', { virtual: true });
jest.mock('../../assets/map/world.pmtiles', () => 'tiles');
jest.mock('expo-asset', () => ({ Asset: Object.assign(jest.fn(), { fromModule: jest.fn() }) }));

/** Returns an asset whose download is a cache file; without content, the file is absent. */
function buildAsset(fileName: string, content?: string | Uint8Array) {
  const file = new File(Paths.cache, fileName);
  if (content) {
    file.create({ overwrite: true });
    file.write(content);
  }
  return { downloadAsync: async () => ({ localUri: file.uri }) } as Asset;
}

it('reads the page as text', async () => {
  jest.mocked(Asset.fromModule).mockReturnValue(buildAsset('page.html', '<p>page</p>'));

  expect(await nativeMapAssets.readPageHtml()).toBe('<p>page</p>');
});

it('reads a range of the tile archive through a read-only handle', async () => {
  const openSpy = jest.spyOn(File.prototype, 'open');
  jest.mocked(Asset.fromModule).mockReturnValue(buildAsset('tiles', Uint8Array.of(0, 1, 2, 3, 4)));

  const bytes = await nativeMapAssets.readTileBytes(1, 3);

  expect([...bytes]).toEqual([1, 2, 3]);
  expect(openSpy).toHaveBeenCalledWith(FileMode.ReadOnly);
});

it('copies an asset again after the cache was emptied', async () => {
  jest.mocked(Asset.fromModule).mockReturnValue(buildAsset('evicted.html'));
  jest.mocked(Asset).mockReturnValue(buildAsset('copy.html', '<p>copy</p>'));

  expect(await nativeMapAssets.readPageHtml()).toBe('<p>copy</p>');
});
