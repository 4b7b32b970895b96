import type { ReactNode } from "react";

import type { ButtonAction } from "../Button";

import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { useAsyncAction } from "../use-async-action";

const backgroundClassNames = {
    accent: "bg-accent-tint",
    muted: "bg-surface-elevated",
    warning: "bg-warning-tint",
};

interface BannerProps {
    action?: Pick<ButtonAction, "label" | "onPress">;
    className?: string;
    icon: IconName;
    message: string;
    title?: string;
    tone?: keyof typeof backgroundClassNames;
}

export function Banner({
    action,
    className,
    icon,
    message,
    title,
    tone = "warning",
}: BannerProps): ReactNode {
    const { runAction } = useAsyncAction(() => action?.onPress());
    return (
        <View
            aria-live="polite"
            className={twMerge(
                "min-h-9 flex-row items-center gap-2 px-4",
                backgroundClassNames[tone],
                className,
            )}
            role="status"
        >
            <Icon name={icon} size={17} tone={tone} />
            <View className="flex-1 flex-row flex-wrap gap-x-2 py-2">
                {title !== undefined && (
                    <Text className="font-medium" tone={tone} variant="caption">
                        {title}
                    </Text>
                )}
                <Text
                    className="shrink font-medium"
                    tone={title === undefined ? tone : "muted"}
                    variant="caption"
                >
                    {message}
                </Text>
            </View>
            {action && (
                <Pressable
                    className="min-h-11 min-w-11 max-w-[40%] items-end justify-center active:opacity-60"
                    onPress={runAction}
                    role="button"
                >
                    <Text
                        className="font-semibold underline"
                        tone={tone === "muted" ? "accent" : tone}
                        variant="caption"
                    >
                        {action.label}
                    </Text>
                </Pressable>
            )}
        </View>
    );
}
