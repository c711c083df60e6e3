// Metro resolves an asset import to a numeric module id; webpack resolves it to a URL.
declare module "*.ttf" {
  const asset: string & number;
  export default asset;
}
declare module "*.png" {
  const asset: string & number;
  export default asset;
}
declare module "*.jpg" {
  const asset: string & number;
  export default asset;
}
