import type { PreviewProps } from "../preview-props";

import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

const MAX_SCALE = 4;

/** Zooms on pinch and double tap. */
export function ImagePreview({ file, onFailure, uri }: PreviewProps): ReactNode {
    const [containerSize, setContainerSize] = useState({ height: 1, width: 1 });
    const [aspectRatio, setAspectRatio] = useState(1);
    return (
        <View
            className="flex-1 overflow-hidden"
            onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
        >
            <ResumableZoom extendGestures maxScale={MAX_SCALE}>
                <Image
                    accessibilityLabel={file.name}
                    accessible
                    allowDownscaling={false}
                    // A copy in expo-image's cache would outlive sign-out.
                    cachePolicy="none"
                    contentFit="contain"
                    onError={() => onFailure("undecodable")}
                    onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                    source={uri}
                    style={fitContainer(aspectRatio, containerSize)}
                />
            </ResumableZoom>
        </View>
    );
}
