import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components";
import { useFormats } from "../../../i18n";
import { useTheme } from "../../../theme";

interface SeekBarProps {
    durationSeconds: number;
    onSeek: (positionSeconds: number) => void;
    positionSeconds: number;
}

export function SeekBar({ durationSeconds, onSeek, positionSeconds }: SeekBarProps): ReactNode {
    const { t } = useTranslation("viewer");
    const { formatDuration } = useFormats();
    const { colors } = useTheme();
    const [dragSeconds, setDragSeconds] = useState<null | number>(null);
    const displayedSeconds = dragSeconds ?? positionSeconds;
    return (
        <View>
            <Slider
                accessibilityLabel={t("audio.position")}
                aria-valuemax={Math.ceil(durationSeconds)}
                aria-valuemin={0}
                aria-valuenow={Math.floor(displayedSeconds)}
                aria-valuetext={formatDuration(displayedSeconds)}
                disabled={durationSeconds === 0}
                maximumTrackTintColor={colors.borderStrong}
                // An empty range has no thumb position.
                maximumValue={durationSeconds || 1}
                minimumTrackTintColor={colors.accent}
                onSlidingComplete={(seconds) => {
                    onSeek(seconds);
                    setDragSeconds(null);
                }}
                onSlidingStart={setDragSeconds}
                onValueChange={(seconds) =>
                    setDragSeconds((current) => (current === null ? null : seconds))
                }
                style={{ height: 44 }}
                tapToSeek
                thumbTintColor={colors.textPrimary}
                value={displayedSeconds}
            />
            <View className="flex-row justify-between">
                <Text tone="muted" variant="mono">
                    {formatDuration(displayedSeconds)}
                </Text>
                <Text tone="muted" variant="mono">
                    {formatDuration(durationSeconds)}
                </Text>
            </View>
        </View>
    );
}
