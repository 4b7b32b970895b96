import type { ReactNode } from "react";

import { type Timeline, useTypingUserIds } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton, Text } from "../../../components";
import { useMemberNames } from "../use-member-names";

/** Overlays the list's bottom padding, so that the messages do not move. */
export function TypingIndicator({ timeline }: { timeline: Timeline }): ReactNode {
    const { t } = useTranslation("chat");
    const getName = useMemberNames();
    const [first, second, third] = useTypingUserIds(timeline).map(getName);

    if (first === undefined) return null;
    const names = second ? t("typing.pair", { first, second }) : first;
    return (
        <View
            testID="typing-indicator"
            accessible
            className="absolute bottom-0 left-0 max-w-[80%] flex-row items-center gap-1 rounded-tr-row bg-background py-0.5 pl-4 pr-3"
        >
            <Skeleton className="mr-1 h-1.5 w-1.5 rounded-full bg-accent-text" />
            <Text className="shrink" numberOfLines={1} variant="metadata">
                {third ? t("typing.several") : names}
            </Text>
            {/* A separate element, so that only the names are truncated. */}
            <Text variant="metadata">
                {t(second ? "typing.pluralVerb" : "typing.singularVerb")}
            </Text>
        </View>
    );
}
