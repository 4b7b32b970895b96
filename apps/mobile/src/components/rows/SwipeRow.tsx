import type { ReactNode } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { SheetAction } from "../overlays/ActionSheet";
import type { ListRowProps } from "./ListRow";

import { useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { SwipeDirection } from "react-native-gesture-handler/ReanimatedSwipeable";
import { twMerge } from "tailwind-merge";

import { usePlatform } from "../../platform";
import { Icon } from "../Icon";
import { ActionSheet } from "../overlays/ActionSheet";
import { useToast } from "../overlays/ToastProvider";
import { Text } from "../Text";

const TRIGGER_DISTANCE = 64;

type RowProps = Pick<
    ListRowProps,
    "accessibilityActions" | "onAccessibilityAction" | "onLongPress" | "onPress"
>;

interface SwipeRowProps {
    /** Spread `rowProps` on the row: they offer every action by long press and to screen readers. */
    children: (rowProps: RowProps) => ReactNode;
    /** Runs on a swipe to the right. */
    leadingAction?: SheetAction;
    /** Further actions, which have no swipe. */
    menuActions?: readonly SheetAction[];
    onPress: () => unknown;
    /** The title of the long-press menu. */
    title: string;
    /** Runs on a swipe to the left. */
    trailingAction?: SheetAction;
}

export function SwipeRow({
    children,
    leadingAction,
    menuActions = [],
    onPress,
    title,
    trailingAction,
}: SwipeRowProps): ReactNode {
    const { haptics } = usePlatform();
    const { showError } = useToast();
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The release that ends a swipe must not also press the row.
    const [isSwiping, setIsSwiping] = useState(false);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const actions = [leadingAction, trailingAction, ...menuActions].filter(
        (action) => action !== undefined,
    );

    function runAction(action: SheetAction | undefined): void {
        Promise.resolve(action?.onPress()).catch(showError);
    }

    return (
        <View className="overflow-hidden rounded-row">
            <Swipeable
                leftThreshold={TRIGGER_DISTANCE}
                onSwipeableClose={() => setIsSwiping(false)}
                onSwipeableOpenStartDrag={() => setIsSwiping(true)}
                onSwipeableWillOpen={(direction) => {
                    swipeableRef.current?.close();
                    haptics.play("success");
                    runAction(direction === SwipeDirection.RIGHT ? leadingAction : trailingAction);
                }}
                overshootLeft={false}
                overshootRight={false}
                ref={swipeableRef}
                renderLeftActions={
                    leadingAction && (() => <ActionPanel action={leadingAction} edge="left" />)
                }
                renderRightActions={
                    trailingAction && (() => <ActionPanel action={trailingAction} edge="right" />)
                }
                rightThreshold={TRIGGER_DISTANCE}
            >
                {children({
                    accessibilityActions: actions.map(({ label }) => ({ label, name: label })),
                    onAccessibilityAction: ({ nativeEvent }) =>
                        runAction(actions.find(({ label }) => label === nativeEvent.actionName)),
                    onLongPress: actions.length > 0 ? () => setIsMenuOpen(true) : undefined,
                    onPress: () => (isSwiping ? undefined : onPress()),
                })}
            </Swipeable>
            <ActionSheet
                actions={actions}
                isOpen={isMenuOpen}
                onClose={() => setIsMenuOpen(false)}
                title={title}
            />
        </View>
    );
}

function ActionPanel({ action, edge }: { action: SheetAction; edge: "left" | "right" }): ReactNode {
    return (
        <View aria-hidden className="min-w-20 flex-row items-center justify-center gap-1.5 px-4">
            {/* The fill extends under the row's rounded corners. */}
            <View
                className={twMerge(
                    "absolute bottom-0 top-0 bg-accent",
                    edge === "left" ? "-right-3 left-0" : "-left-3 right-0",
                )}
            />
            <Icon name={action.icon} size={16} tone="onAccent" />
            <Text maxFontSizeMultiplier={1.3} tone="onAccent" variant="rowTitle">
                {action.label}
            </Text>
        </View>
    );
}
