declare module "*.html" {
    const assetId: number;
    export default assetId;
}
