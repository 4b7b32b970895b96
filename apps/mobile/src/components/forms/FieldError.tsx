import type { ReactNode } from "react";

import { View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { useAnnouncement } from "../use-announcement";

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: null | string }): ReactNode {
    useAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <View accessible className="flex-row items-start gap-1.5" role="alert">
            <Icon name="alert-circle" size={16} tone="accent" />
            <Text className="flex-1" tone="accent" variant="caption">
                {message}
            </Text>
        </View>
    );
}
