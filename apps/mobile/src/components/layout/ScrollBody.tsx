import type { ReactNode } from "react";

import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { twMerge } from "tailwind-merge";

import { useBottomInset } from "./Screen";

/** Distance from the caret to the keyboard, which keeps the field's error visible. */
const KEYBOARD_OFFSET = 72;

interface ScrollBodyProps {
    children: ReactNode;
    className?: string;
}

/** Padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollBody({ children, className }: ScrollBodyProps): ReactNode {
    const bottomInset = useBottomInset();
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
        >
            <View className={twMerge("grow gap-5 p-4", className)}>{children}</View>
        </KeyboardAwareScrollView>
    );
}
