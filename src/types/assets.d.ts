// Metro resolves an imported asset to its numeric registry ID.

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
