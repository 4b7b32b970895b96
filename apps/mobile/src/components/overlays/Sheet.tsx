import type { ReactNode } from "react";

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "../Text";
import { Overlay } from "./Overlay";

const ANIMATION_CONFIG = { duration: 220 };
const FULL_HEIGHT_SNAP_POINTS = ["100%"];
/** Height of the backdrop that stays pressable above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 56;

export interface SheetProps {
    /** Rendered through a portal: keep the state of a text input in a component inside the sheet. */
    children?: ReactNode;
    /** False for `children` with a vertical gesture of their own. The handle stays draggable. */
    isContentDraggable?: boolean;
    /** Fills the screen and leaves scrolling to `children`. By default the sheet fits its content. */
    isFullHeight?: boolean;
    isOpen: boolean;
    onClose: () => void;
    title?: string;
}

export function Sheet({
    children,
    isContentDraggable = true,
    isFullHeight = false,
    isOpen,
    onClose,
    title,
}: SheetProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    if (!isOpen) {
        return null;
    }
    const content = (
        <View
            aria-label={title ?? t("options")}
            role="dialog"
            style={isFullHeight ? { flex: 1 } : { paddingBottom: insets.bottom + 12 }}
        >
            {title !== undefined && (
                <Text
                    className="px-4 pb-3 pt-1"
                    numberOfLines={2}
                    role="heading"
                    variant="barTitle"
                >
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
    return (
        <Overlay onDismiss={onClose}>
            <Pressable
                aria-label={t("close")}
                className="flex-1 bg-black/60"
                onPress={onClose}
                role="button"
            />
            <BottomSheet
                accessibilityLabel={null}
                accessibilityRole={null}
                accessible={false}
                animationConfigs={ANIMATION_CONFIG}
                backgroundComponent={SheetBackground}
                enableContentPanningGesture={isContentDraggable && !isFullHeight}
                enableDynamicSizing={!isFullHeight}
                enablePanDownToClose
                handleComponent={SheetHandle}
                onClose={onClose}
                snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
                topInset={insets.top + MIN_BACKDROP_HEIGHT}
            >
                {isFullHeight ? (
                    content
                ) : (
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        {content}
                    </BottomSheetScrollView>
                )}
            </BottomSheet>
        </Overlay>
    );
}

function SheetBackground(): ReactNode {
    return (
        <View className="pointer-events-none absolute -left-px -right-px bottom-0 top-0 rounded-t-sheet border border-b-0 border-border-strong bg-surface" />
    );
}

function SheetHandle(): ReactNode {
    return (
        <View className="items-center pb-3 pt-2">
            <View className="h-1 w-9 rounded-full bg-border-strong" />
        </View>
    );
}
