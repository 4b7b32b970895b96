import { createContext, type ReactNode, useCallback, useRef } from "react";
import { View } from "react-native";
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { twMerge } from "tailwind-merge";

import { useBottomInset } from "./Screen";

/** Distance from the caret to the keyboard, which keeps the field's error visible. */
const KEYBOARD_OFFSET = 72;
/** Distance from a revealed view to the top of the viewport. */
const REVEAL_MARGIN = 16;

interface ScrollBodyProps {
    children: ReactNode;
    className?: string;
}

/** Scrolls the enclosing `ScrollBody` back to `view`, if that starts above the viewport. */
export const RevealViewContext = createContext<((view: View) => void) | null>(null);

/** Padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({ children, className }: ScrollBodyProps): ReactNode {
    const bottomInset = useBottomInset();
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const contentRef = useRef<View>(null);
    const scrollOffsetRef = useRef(0);
    const revealView = useCallback((view: View) => {
        if (contentRef.current === null) return;
        view.measureLayout(contentRef.current, (_left, top) => {
            const y = Math.max(top - REVEAL_MARGIN, 0);
            if (y < scrollOffsetRef.current) scrollRef.current?.scrollTo({ animated: false, y });
        });
    }, []);
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent }) => {
                scrollOffsetRef.current = nativeEvent.contentOffset.y;
            }}
            ref={scrollRef}
        >
            <View className={twMerge("grow gap-5 p-4", className)} ref={contentRef}>
                <RevealViewContext value={revealView}>{children}</RevealViewContext>
            </View>
        </KeyboardAwareScrollView>
    );
}
