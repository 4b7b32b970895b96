import type { ReactNode } from "react";

import type { Tone } from "../theme";
import type { ButtonAction } from "./Button";

import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { useAsyncAction } from "./use-async-action";

const variants = {
    accent: { className: "bg-accent", tone: "onAccent" },
    filled: { className: "bg-border", tone: "primary" },
    inverse: { className: "bg-primary", tone: "inverse" },
    outline: { className: "border border-border-strong", tone: "primary" },
    plain: { className: "", tone: "primary" },
    success: { className: "bg-success", tone: "inverse" },
} as const;

interface IconButtonProps extends ButtonAction {
    icon: IconName;
    iconSize?: number;
    /** Diameter of the visible circle. The touch target is at least 44 pt regardless. */
    size?: number;
    tone?: Tone;
    variant?: keyof typeof variants;
}

export function IconButton({
    icon,
    iconSize = 22,
    isDisabled = false,
    isLoading = false,
    label,
    onPress,
    size = 36,
    tone,
    variant = "plain",
}: IconButtonProps): ReactNode {
    const { isPending, runAction } = useAsyncAction(onPress);
    const isBusy = isLoading || isPending;
    const iconTone = tone ?? variants[variant].tone;
    return (
        <Pressable
            aria-busy={isBusy}
            aria-label={label}
            className={twMerge(
                "min-h-11 min-w-11 items-center justify-center active:opacity-60",
                isDisabled && "opacity-40",
            )}
            disabled={isDisabled || isBusy}
            onPress={runAction}
            role="button"
        >
            <View
                className={twMerge(
                    "items-center justify-center rounded-full",
                    variants[variant].className,
                )}
                style={{ height: size, width: size }}
            >
                {isBusy ? (
                    <Spinner tone={iconTone} />
                ) : (
                    <Icon name={icon} size={iconSize} tone={iconTone} />
                )}
            </View>
        </Pressable>
    );
}
