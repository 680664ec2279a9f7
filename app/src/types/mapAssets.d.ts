// Metro turns each of these files into a module that Asset.fromModule accepts.
declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}
