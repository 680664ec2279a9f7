import type { MapAssets } from '../../app/src/types/adapters/mapAssets';

export class FakeMapAssets implements MapAssets {
  /** null makes readPageHtml reject. */
  pageHtml: string | null = '<!doctype html>';
  tileArchive = new Uint8Array();

  async readPageHtml(): Promise<string> {
    if (this.pageHtml === null) throw new Error('Cannot read the map page asset');
    return this.pageHtml;
  }

  async readTileBytes(offset: number, length: number): Promise<Uint8Array> {
    return this.tileArchive.slice(offset, offset + length);
  }
}
