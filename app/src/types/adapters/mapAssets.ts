/** The map page and the tile archive, both bundled with the app. */
export interface MapAssets {
  readPageHtml(): Promise<string>;
  readTileBytes(offset: number, length: number): Promise<Uint8Array>;
}
