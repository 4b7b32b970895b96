declare module "*.html" {
    const assetId: number;
    export default assetId;
}

declare module "*.tsv" {
    const assetId: number;
    export default assetId;
}
