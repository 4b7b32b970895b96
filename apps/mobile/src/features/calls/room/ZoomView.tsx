import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";

const MAX_SCALE = 4;

/** Fills its parent with `children`, which a pinch or a double tap zooms and a drag moves. */
export function ZoomView({ children }: { children: ReactNode }): ReactNode {
    const [{ height, width }, setSize] = useState({ height: 0, width: 0 });
    return (
        <View
            className="flex-1 overflow-hidden"
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
            <ResumableZoom maxScale={MAX_SCALE}>
                <View className="justify-center" style={{ height, width }}>
                    {children}
                </View>
            </ResumableZoom>
        </View>
    );
}
