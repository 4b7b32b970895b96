import type { ComponentProps, ReactNode } from "react";

import { View } from "react-native";

import { Card, IconBadge, type IconName, StatusBadge, Text } from "../../components";

interface StatusCardProps {
    badge?: ComponentProps<typeof StatusBadge>;
    children: ReactNode;
    icon: IconName;
    subtitle: string;
    title: string;
}

/** The state of a connected service. A badge with the accent tone marks a failure. */
export function StatusCard({ badge, children, icon, subtitle, title }: StatusCardProps): ReactNode {
    return (
        <Card className="gap-2.5" isHighlighted={badge?.tone === "accent"}>
            <View className="flex-row items-center gap-3">
                <IconBadge name={icon} tone={badge?.tone} />
                <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
                    <View className="shrink gap-px">
                        <Text variant="rowTitle">{title}</Text>
                        <Text variant="caption">{subtitle}</Text>
                    </View>
                    {badge && <StatusBadge {...badge} />}
                </View>
            </View>
            {children}
        </Card>
    );
}
