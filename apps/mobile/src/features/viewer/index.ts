import { FileViewerScreen } from "./FileViewerScreen";

export { useOpenFile } from "./use-open-file";

export const viewerScreens = {
    // The parameters can hold an attachment's key, so the screen has no URL.
    FileViewer: { linking: null, screen: FileViewerScreen },
};
