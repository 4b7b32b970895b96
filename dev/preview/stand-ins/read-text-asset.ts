import { TEXT_ASSET_IDS, type TextAssetName } from "@kontor/mobile/src/platform/text-assets";
import { Asset } from "expo-asset";

export async function readTextAsset(name: TextAssetName): Promise<string> {
    const response = await fetch(Asset.fromModule(TEXT_ASSET_IDS[name]).uri);
    return response.text();
}
