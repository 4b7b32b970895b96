import type { ReactNode } from "react";

import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { CornerBrackets } from "./CornerBrackets";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { useAsyncAction } from "./use-async-action";

const variants = {
    destructive: { className: "border border-accent-border", tone: "accent" },
    primary: { className: "bg-accent", tone: "onAccent" },
    secondary: { className: "border border-border-strong", tone: "primary" },
    text: { className: "min-h-11 px-3", tone: "accent" },
} as const;

/** A labelled action that a component renders as a button. */
export interface ButtonAction {
    isDisabled?: boolean;
    isLoading?: boolean;
    label: string;
    /** A returned promise shows progress until it settles, and its rejection as a toast. */
    onPress: () => unknown;
}

interface ButtonProps extends ButtonAction {
    className?: string;
    hasBrackets?: boolean;
    icon?: IconName;
    isCompact?: boolean;
    variant?: keyof typeof variants;
}

export function Button({
    className,
    hasBrackets = false,
    icon,
    isCompact = false,
    isDisabled = false,
    isLoading = false,
    label,
    onPress,
    variant = "primary",
}: ButtonProps): ReactNode {
    const { isPending, runAction } = useAsyncAction(onPress);
    const isBusy = isLoading || isPending;
    const { className: variantClassName, tone } = variants[variant];
    return (
        <Pressable
            aria-busy={isBusy}
            aria-label={label}
            className={twMerge(
                "min-w-11 items-center justify-center rounded-button py-2 active:opacity-70",
                isCompact ? "min-h-11 px-3.5" : "min-h-12 px-5",
                variantClassName,
                isDisabled && "opacity-40",
                className,
            )}
            disabled={isDisabled || isBusy}
            onPress={runAction}
            role="button"
        >
            <View
                className={twMerge("max-w-full flex-row items-center gap-2", isBusy && "opacity-0")}
            >
                {icon && <Icon name={icon} size={18} tone={tone} />}
                <Text className="shrink text-center" tone={tone} variant="rowTitle">
                    {label}
                </Text>
            </View>
            {isBusy && (
                <View className="absolute">
                    <Spinner tone={tone} />
                </View>
            )}
            {hasBrackets && <CornerBrackets />}
        </Pressable>
    );
}
