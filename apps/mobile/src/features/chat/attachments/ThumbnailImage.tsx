import type { Thumbnail } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useLocalFile } from "@kontor/client/files";
import { Image } from "expo-image";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "../../../components";

const FADE_DURATION_MS = 120;

/** `style` sets the size, so that the layout does not change when the image arrives. */
export function ThumbnailImage({
    style,
    thumbnail,
}: {
    style: ViewStyle;
    thumbnail: Thumbnail;
}): ReactNode {
    const { uri } = useLocalFile(thumbnail);
    return (
        <View
            className="items-center justify-center overflow-hidden rounded-row border border-border bg-surface-elevated"
            style={style}
        >
            <Icon name="image-outline" size={22} tone="muted" />
            {uri !== null && (
                <Image
                    alt=""
                    // A copy in the disk cache would survive sign-out.
                    cachePolicy="memory"
                    recyclingKey={thumbnail.id}
                    source={{ uri }}
                    style={StyleSheet.absoluteFill}
                    transition={FADE_DURATION_MS}
                />
            )}
        </View>
    );
}
