import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { CountBadge, IconButton } from "../../../components";
import { TRANSITION_DURATION_MS } from "../../../theme";

interface JumpToLatestButtonProps {
    onPress: () => void;
    unreadCount: number;
}

export function JumpToLatestButton({ onPress, unreadCount }: JumpToLatestButtonProps): ReactNode {
    const { t } = useTranslation("chat");
    return (
        <Animated.View
            // The delay covers the first layout, before which the scroll position is unknown.
            entering={FadeIn.duration(TRANSITION_DURATION_MS).delay(TRANSITION_DURATION_MS)}
            style={{ bottom: 4, position: "absolute", right: 8 }}
        >
            <IconButton
                icon="chevron-down"
                label={t("conversation.jumpToLatest")}
                onPress={onPress}
                size={40}
                variant="filled"
            />
            <View className="pointer-events-none absolute -top-2.5 w-full items-center">
                <CountBadge count={unreadCount} />
            </View>
        </Animated.View>
    );
}
