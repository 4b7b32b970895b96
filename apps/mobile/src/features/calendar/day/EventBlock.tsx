import type { DayBlock, Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Button, IconButton, Text } from "../../../components";
import { useOccurrenceSummary } from "../use-occurrence-summary";
import { getMinuteOffset } from "./scale";

/** The height from which a block has room for its subtitle and its Join button. */
const DETAILED_MIN_HEIGHT = 48;
/** Extends the shortest block to a touch target of 44 pt. */
const COMPACT_HIT_SLOP = { bottom: 7, top: 7 };

interface EventCardProps {
    /** Shows the title only. */
    isCompact: boolean;
    isNarrow?: boolean;
    now: Date;
    occurrence: Occurrence;
}

export function EventBlock({ block, now }: { block: DayBlock<Occurrence>; now: Date }): ReactNode {
    const { columnCount, columnIndex, endMinute, item, startMinute } = block;
    const height = getMinuteOffset(endMinute - startMinute);
    return (
        <View
            className="absolute pb-px pr-1 pt-0.5"
            style={{
                height,
                left: `${(columnIndex * 100) / columnCount}%`,
                top: getMinuteOffset(startMinute),
                width: `${100 / columnCount}%`,
            }}
        >
            <EventCard
                isCompact={height < DETAILED_MIN_HEIGHT}
                isNarrow={columnCount > 1}
                now={now}
                occurrence={item}
            />
        </View>
    );
}

export function EventCard({
    isCompact,
    isNarrow = false,
    now,
    occurrence,
}: EventCardProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { joinCall, openDetails, subtitle } = useOccurrenceSummary(occurrence, now);
    const { response, title } = occurrence;
    const joinAction = !isCompact && joinCall && { label: t("join"), onPress: joinCall };
    return (
        <View
            className={twMerge(
                "flex-1 flex-row rounded-input border border-border-strong bg-surface-elevated",
                response !== "yes" && "border-dashed bg-background",
                joinCall && "border-accent-border bg-accent-tint",
            )}
        >
            <Pressable
                aria-label={`${title}, ${subtitle}`}
                className={twMerge(
                    "flex-1 overflow-hidden px-2.5 active:opacity-60",
                    isCompact ? "justify-center" : "pt-1.5",
                )}
                hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
                onPress={openDetails}
                role="button"
            >
                <Text
                    className={twMerge("font-semibold", response === "no" && "line-through")}
                    maxFontSizeMultiplier={1.3}
                    numberOfLines={1}
                    tone={response === "no" ? "muted" : "primary"}
                    variant="caption"
                >
                    {title}
                </Text>
                {!isCompact && (
                    <Text maxFontSizeMultiplier={1.3} numberOfLines={1} variant="metadata">
                        {isNarrow && response !== "yes" ? t(`response.${response}`) : subtitle}
                    </Text>
                )}
            </Pressable>
            {joinAction && (
                <View className="max-h-16 justify-center">
                    {isNarrow ? (
                        <IconButton
                            icon="videocam"
                            iconSize={16}
                            size={30}
                            variant="accent"
                            {...joinAction}
                        />
                    ) : (
                        <Button className="mr-2" icon="videocam" isCompact {...joinAction} />
                    )}
                </View>
            )}
        </View>
    );
}
