import type { ReactNode } from "react";

import type { PreviewProps } from "../preview-props";

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, CornerBrackets, Icon, IconButton, ScrollBody, Text } from "../../../components";
import { SeekBar } from "./SeekBar";
import { useAudioPlayer } from "./use-audio-player";

const SKIP_SECONDS = 10;

export function AudioPreview(props: PreviewProps): ReactNode {
    const { t } = useTranslation("viewer");
    const { cycleRate, durationSeconds, isPlaying, positionSeconds, rate, seekTo, togglePlayback } =
        useAudioPlayer(props);
    return (
        <ScrollBody className="px-6 pb-8">
            <View className="grow items-center justify-center gap-8 py-4">
                <View className="h-40 w-40 items-center justify-center bg-accent-tint">
                    <Icon name="musical-notes-outline" size={64} tone="accent" />
                    <CornerBrackets />
                </View>
                <Text className="max-w-full text-center" numberOfLines={3} variant="heading">
                    {props.file.name}
                </Text>
            </View>
            <SeekBar
                durationSeconds={durationSeconds}
                onSeek={seekTo}
                positionSeconds={positionSeconds}
            />
            <View className="flex-row items-center justify-center gap-7">
                <IconButton
                    icon="play-back"
                    iconSize={26}
                    label={t("audio.skipBack", { seconds: SKIP_SECONDS })}
                    onPress={() => seekTo(positionSeconds - SKIP_SECONDS)}
                    size={52}
                />
                <IconButton
                    icon={isPlaying ? "pause" : "play"}
                    iconSize={32}
                    label={t(isPlaying ? "audio.pause" : "audio.play")}
                    onPress={togglePlayback}
                    size={72}
                    variant="accent"
                />
                <IconButton
                    icon="play-forward"
                    iconSize={26}
                    label={t("audio.skipForward", { seconds: SKIP_SECONDS })}
                    onPress={() => seekTo(positionSeconds + SKIP_SECONDS)}
                    size={52}
                />
            </View>
            <View className="items-center">
                <Chip
                    isSelected={rate !== 1}
                    label={t("audio.rate", { rate })}
                    onPress={cycleRate}
                />
            </View>
        </ScrollBody>
    );
}
