import viewerPage from "@kontor/viewer/viewer.html";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function loadViewerPage(): Promise<string> {
    // In a release build this copies the asset out of the app package, without a request.
    const { localUri } = await Asset.fromModule(viewerPage).downloadAsync();
    if (localUri === null) {
        throw new Error("The asset viewer.html has no localUri");
    }
    return new File(localUri).text();
}
