// Metro resolves an asset import to a numeric module id; webpack resolves it to a URL.
declare module "*.tflite" {
  const asset: string & number;
  export default asset;
}
declare module "*.data" {
  const asset: string & number;
  export default asset;
}
