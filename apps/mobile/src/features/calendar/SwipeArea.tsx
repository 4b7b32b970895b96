import type { ReactElement, ReactNode } from "react";

import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 16;

interface SwipeAreaProps {
    children: ReactElement;
    /** `step` is 1 for a swipe to the left, and -1 for a swipe to the right. */
    onSwipe: (step: number) => void;
}

export function SwipeArea({ children, onSwipe }: SwipeAreaProps): ReactNode {
    const gesture = Gesture.Pan()
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .runOnJS(true)
        .onEnd(({ translationX }) => onSwipe(-Math.sign(translationX)));
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            {children}
        </GestureDetector>
    );
}
