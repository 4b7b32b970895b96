import type { ReactNode } from "react";

import { useMember } from "@kontor/client/members";
import { View } from "react-native";

import { Icon, ListRow, Text } from "../../../components";
import { MemberAvatar } from "../../people";

interface AccessRowProps {
    accessLabel: string;
    onPress?: () => void;
    /** Replaces the member's address. */
    subtitle?: string;
    userId: string;
}

export function AccessRow({ accessLabel, onPress, subtitle, userId }: AccessRowProps): ReactNode {
    const member = useMember(userId);
    return (
        <ListRow
            leading={<MemberAvatar id={userId} />}
            onPress={onPress}
            subtitle={subtitle ?? member?.email}
            title={member?.displayName}
            titleAccessory={
                <View className="ml-auto flex-row items-center gap-1">
                    <Text tone={onPress ? "body" : "muted"} variant="caption">
                        {accessLabel}
                    </Text>
                    {onPress && <Icon name="chevron-down" size={14} tone="muted" />}
                </View>
            }
        />
    );
}
