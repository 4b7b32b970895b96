import type { MediaTrack } from "@kontor/client/platform";

import { type ReactNode, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { Avatar } from "../../components";
import { usePlatform } from "../../platform";
import { getAvatarColor } from "../../theme";

const MAX_AVATAR_SIZE = 96;

interface TileContentProps {
    avatarId: string;
    isMirrored: boolean;
    name: string;
    track: MediaTrack | undefined;
}

/** Fills its parent with a camera's video, or with the person's avatar when there is none. */
export function TileContent({ avatarId, isMirrored, name, track }: TileContentProps): ReactNode {
    const { VideoTrackView } = usePlatform();
    const gradientId = useId();
    const [height, setHeight] = useState(0);
    if (track) return <VideoTrackView fit="cover" isMirrored={isMirrored} track={track} />;

    const color = getAvatarColor(avatarId);
    return (
        <View
            className="absolute inset-0 items-center justify-center"
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            <Svg height="100%" style={StyleSheet.absoluteFill} width="100%">
                <Defs>
                    <RadialGradient id={gradientId} r="65%">
                        <Stop offset="0" stopColor={color} stopOpacity={0.32} />
                        <Stop offset="1" stopColor={color} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect fill={`url(#${gradientId})`} height="100%" width="100%" />
            </Svg>
            {height > 0 && (
                <Avatar
                    id={avatarId}
                    name={name}
                    size={Math.min(MAX_AVATAR_SIZE, Math.round(height / 3))}
                />
            )}
        </View>
    );
}
