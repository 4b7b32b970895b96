import type { ReactNode } from "react";

import type { Tone } from "../../theme";

import { type AccessibilityProps, Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { usePlatform } from "../../platform";
import { Spinner } from "../Spinner";
import { Text } from "../Text";
import { useAsyncAction } from "../use-async-action";
import { Card } from "./Card";

export interface ListRowProps extends AccessibilityProps {
    /** A control at the end of the row, outside the row's own touch target. */
    action?: ReactNode;
    /** Further lines under the subtitle. */
    children?: ReactNode;
    isDisabled?: boolean;
    isHighlighted?: boolean;
    leading?: ReactNode;
    /** Line limit of the title and of the subtitle. */
    numberOfLines?: number;
    onLongPress?: () => void;
    /** A returned promise shows progress until it settles, and its rejection as a toast. */
    onPress?: () => unknown;
    subtitle?: ReactNode;
    subtitleTone?: Tone;
    testID?: string;
    title: ReactNode;
    /** Follows the title on its line, such as a lock icon. */
    titleAccessory?: ReactNode;
    trailing?: ReactNode;
}

const CONTENT_CLASS_NAME = "min-h-[54px] flex-1 flex-row items-center gap-3 px-3 py-2.5";

export function ListRow({
    action,
    children,
    isDisabled = false,
    isHighlighted,
    leading,
    numberOfLines = 1,
    onLongPress,
    onPress,
    subtitle,
    subtitleTone,
    title,
    titleAccessory,
    trailing,
    ...props
}: ListRowProps): ReactNode {
    const { haptics } = usePlatform();
    const { isPending, runAction } = useAsyncAction(() => onPress?.());

    function handleLongPress(): void {
        haptics.play("longPress");
        onLongPress?.();
    }

    const content = (
        <>
            {leading}
            <View className="flex-1 gap-px">
                <View className="flex-row items-center gap-1.5">
                    <Text className="shrink" numberOfLines={numberOfLines} variant="rowTitle">
                        {title}
                    </Text>
                    {titleAccessory}
                </View>
                {Boolean(subtitle) && (
                    <Text numberOfLines={numberOfLines} tone={subtitleTone} variant="caption">
                        {subtitle}
                    </Text>
                )}
                {children}
            </View>
            {isPending ? <Spinner /> : trailing}
        </>
    );
    return (
        <Card className="flex-row items-center p-0" isHighlighted={isHighlighted}>
            {(onPress ?? onLongPress) ? (
                <Pressable
                    className={twMerge(
                        CONTENT_CLASS_NAME,
                        "active:opacity-60",
                        Boolean(action) && "pr-0",
                        isDisabled && "opacity-50",
                    )}
                    disabled={isDisabled}
                    onLongPress={onLongPress && handleLongPress}
                    onPress={runAction}
                    role="button"
                    {...props}
                >
                    {content}
                </Pressable>
            ) : (
                <View className={CONTENT_CLASS_NAME} {...props}>
                    {content}
                </View>
            )}
            {action}
        </Card>
    );
}
