import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

/**
 * Options of a screen that slides up and closes with an X.
 * `presentation: "modal"` is avoided: on iOS it would cover sheets, dialogs and toasts.
 */
export const modalScreenOptions: NativeStackNavigationOptions = {
    animation: "slide_from_bottom",
    animationDuration: 280,
};
