import type { ReactNode } from "react";

import { type Timeline, useTypingUserIds } from "@kontor/client/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton, Text } from "../../../components";
import { useMemberNames } from "../use-member-names";

/** Keeps its height while nobody types, so that the messages do not move. */
export function TypingIndicator({ timeline }: { timeline: Timeline }): ReactNode {
    const { t } = useTranslation("chat");
    const getName = useMemberNames();
    const [first, second, third] = useTypingUserIds(timeline).map(getName);

    function getLabel(): string {
        if (third) return t("typing.several");
        return second ? t("typing.pair", { first, second }) : t("typing.single", { first });
    }

    return (
        <View className="min-h-5 flex-row items-center gap-2 px-4 pb-0.5">
            {first !== undefined && (
                <>
                    <Skeleton className="h-1.5 w-1.5 rounded-full bg-accent-text" />
                    <Text className="flex-1" numberOfLines={1} variant="metadata">
                        {getLabel()}
                    </Text>
                </>
            )}
        </View>
    );
}
