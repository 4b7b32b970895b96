import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Text } from "../../../components";
import { EventCard } from "./EventBlock";

export function AllDayRow({
    now,
    occurrences,
}: {
    now: Date;
    occurrences: Occurrence[];
}): ReactNode {
    const { t } = useTranslation("calendar");
    if (occurrences.length === 0) return null;
    return (
        <View className="flex-row border-b border-border py-1">
            <Text
                className="w-16 pr-2 pt-2.5 text-right"
                maxFontSizeMultiplier={1}
                variant="metadata"
            >
                {t("allDayShort")}
            </Text>
            <ScrollView className="max-h-32 flex-1">
                {occurrences.map((occurrence) => (
                    <View className="h-9 py-0.5 pr-3" key={occurrence.key}>
                        <EventCard isCompact now={now} occurrence={occurrence} />
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}
