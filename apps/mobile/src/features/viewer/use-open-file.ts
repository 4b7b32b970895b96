import type { FileViewerParams } from "./FileViewerScreen";

import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

export function useOpenFile(): (params: FileViewerParams) => void {
    const navigation = useNavigation();
    return useCallback((params) => navigation.navigate("FileViewer", params), [navigation]);
}
