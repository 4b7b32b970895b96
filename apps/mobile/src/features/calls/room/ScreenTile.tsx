import type { CallParticipant } from "@kontor/client/api";
import type { CallSession } from "@kontor/client/calls";

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { BarHeader, Button, Icon, Overlay, Screen, Spinner, Text } from "../../../components";
import { usePlatform } from "../../../platform";
import { TileLabel } from "./TileLabel";
import { useRemoteTrack } from "./use-remote-track";
import { ZoomView } from "./ZoomView";

const FRAME_CLASS_NAME = "flex-1 items-center justify-center overflow-hidden rounded-row border";

interface ScreenTileProps {
    participant: CallParticipant;
    selfId: string;
    session: CallSession;
}

export function ScreenTile({ participant, selfId, session }: ScreenTileProps): ReactNode {
    const { t } = useTranslation("calls");
    const { VideoTrackView } = usePlatform();
    const track = useRemoteTrack(session, { participant, source: "screen" });
    const [isFullScreen, setIsFullScreen] = useState(false);

    // The presenter's own screen would show itself recursively.
    if (participant.id === selfId) {
        return (
            <View className={`${FRAME_CLASS_NAME} gap-2 border-accent-border bg-accent-tint px-6`}>
                <Text className="text-center" variant="barTitle">
                    {t("screen.sharing")}
                </Text>
                <Text className="text-center" variant="caption">
                    {t("screen.sharingHint")}
                </Text>
                <Button
                    className="mt-1"
                    isCompact
                    label={t("screen.stop")}
                    onPress={() => session.localMedia.setScreenOn(false)}
                />
            </View>
        );
    }

    const label = t("screen.label", { name: participant.displayName });
    const video = track ? <VideoTrackView fit="contain" track={track} /> : <Spinner />;
    return (
        <>
            <Pressable
                accessibilityHint={t("screen.enlarge")}
                aria-label={label}
                className={`${FRAME_CLASS_NAME} border-border bg-surface active:opacity-80`}
                onPress={() => setIsFullScreen(true)}
                role="button"
            >
                {!isFullScreen && video}
                <View className="absolute right-2 top-2 rounded-input bg-background/80 p-1.5">
                    <Icon name="expand" size={16} tone="primary" />
                </View>
                <TileLabel label={label}>
                    <Icon name="desktop-outline" size={13} tone="primary" />
                </TileLabel>
            </Pressable>
            {isFullScreen && (
                <Overlay onDismiss={() => setIsFullScreen(false)}>
                    <Screen>
                        <BarHeader
                            backKind="close"
                            onBack={() => setIsFullScreen(false)}
                            subtitle={t("screen.zoomHint")}
                            title={label}
                        />
                        <ZoomView>{video}</ZoomView>
                    </Screen>
                </Overlay>
            )}
        </>
    );
}
