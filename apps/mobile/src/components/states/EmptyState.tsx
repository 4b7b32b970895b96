import type { ReactNode } from "react";

import { View } from "react-native";

import { Button, type ButtonAction } from "../Button";
import { CornerBrackets } from "../CornerBrackets";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

interface EmptyStateProps {
    action?: ButtonAction;
    icon: IconName;
    message?: string;
    title: string;
}

export function EmptyState({ action, icon, message, title }: EmptyStateProps): ReactNode {
    return (
        <View className="grow items-center justify-center gap-2 px-8 pb-14 pt-8">
            <View className="mb-4 h-[70px] w-[70px] items-center justify-center">
                <Icon name={icon} size={34} />
                <CornerBrackets />
            </View>
            <Text className="text-center" role="heading" variant="heading">
                {title}
            </Text>
            {message !== undefined && (
                <Text className="text-center" tone="muted">
                    {message}
                </Text>
            )}
            {action && <Button className="mt-4" {...action} />}
        </View>
    );
}
