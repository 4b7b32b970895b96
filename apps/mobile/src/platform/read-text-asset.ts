import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import { TEXT_ASSET_IDS, type TextAssetName } from "./text-assets";

export async function readTextAsset(name: TextAssetName): Promise<string> {
    // In a release build this copies the asset out of the app package, without a request.
    const { localUri } = await Asset.fromModule(TEXT_ASSET_IDS[name]).downloadAsync();
    if (localUri === null) {
        throw new Error(`The asset ${name} has no localUri`);
    }
    return new File(localUri).text();
}
