import type { ReactNode } from "react";

import type { PreviewProps } from "../preview-props";

import { View } from "react-native";

import { useBottomInset } from "../../../components";
import { usePlatform } from "../../../platform";

export function VideoPreview({ file, onFailure, uri }: PreviewProps): ReactNode {
    const { VideoPlayer } = usePlatform();
    const bottomInset = useBottomInset();
    return (
        <View className="flex-1 bg-black" style={{ paddingBottom: bottomInset }}>
            <VideoPlayer label={file.name} onError={() => onFailure("undecodable")} uri={uri} />
        </View>
    );
}
