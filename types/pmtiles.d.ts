declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}
