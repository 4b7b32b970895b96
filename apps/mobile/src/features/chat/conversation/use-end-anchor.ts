import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { type RefObject, useRef, useState } from "react";

/** Within this distance of the content's end, in points, the list counts as at the end. */
const END_THRESHOLD = 32;

interface EndAnchorOptions {
    /** True while the last loaded row is not the newest one. */
    hasNewer: boolean;
    /** The row to open at. Undefined opens at the end. */
    initialIndex: number | undefined;
}

interface EndAnchor<Item> {
    isAtEnd: boolean;
    listProps: Pick<
        FlashListProps<Item>,
        "onContentSizeChange" | "onLayout" | "onLoad" | "onScroll"
    >;
    scrollToEnd: () => void;
}

/**
 * Keeps the list at its end until the member scrolls up. FlashList's `autoscrollToBottomThreshold`
 * loses the end when the keyboard or one tall row moves it by more than the threshold.
 */
export function useEndAnchor<Item>(
    listRef: RefObject<FlashListRef<Item> | null>,
    { hasNewer, initialIndex }: EndAnchorOptions,
): EndAnchor<Item> {
    const [isAtEnd, setIsAtEnd] = useState(initialIndex === undefined);
    const previousScrollRef = useRef({ contentHeight: 0, offset: 0 });

    function restoreEnd(): void {
        if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }

    function handleLoad(): void {
        const list = listRef.current;
        if (!list || initialIndex === undefined) return;
        const rowOffset = list.getLayout(initialIndex)?.y ?? 0;
        const remainingHeight = list.getChildContainerDimensions().height - rowOffset;
        if (remainingHeight <= list.getWindowSize().height) setIsAtEnd(!hasNewer);
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
        const contentHeight = nativeEvent.contentSize.height;
        const offset = nativeEvent.contentOffset.y;
        const previous = previousScrollRef.current;
        previousScrollRef.current = { contentHeight, offset };

        if (contentHeight - offset - nativeEvent.layoutMeasurement.height < END_THRESHOLD) {
            if (!hasNewer) setIsAtEnd(true);
        } else if (offset < previous.offset && contentHeight === previous.contentHeight) {
            // An offset change that accompanies a height change is a layout correction.
            setIsAtEnd(false);
        }
    }

    return {
        isAtEnd,
        listProps: {
            onContentSizeChange: restoreEnd,
            onLayout: restoreEnd,
            onLoad: handleLoad,
            onScroll: handleScroll,
        },
        scrollToEnd() {
            setIsAtEnd(true);
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        },
    };
}
