import { Portal, PortalProvider } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import {
    createContext,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
    use,
    useEffect,
    useEffectEvent,
    useId,
    useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { usePlatform } from "../../platform";
import { ThemeScope, TRANSITION_DURATION_MS, useOverlayScheme } from "../../theme";
import { useRequiredContext } from "../../use-required-context";

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface OverlayProps {
    children: ReactNode;
    /** Called for Android's back button and VoiceOver's escape gesture. */
    onDismiss: () => void;
}

/**
 * Renders `children` above every screen, with the caller's theme and navigation.
 * It is not a native modal, because iOS cannot present a picker or a second modal while one closes.
 */
export function Overlay({ children, onDismiss }: OverlayProps): ReactNode {
    const { backButton } = usePlatform();
    const scheme = useOverlayScheme();
    const navigation = use(NavigationContext);
    const setOverlayCount = useRequiredContext(SetOverlayCountContext, "OverlayHost");
    const overlayId = useId();
    const handleBackPress = useEffectEvent(onDismiss);

    useEffect(
        () =>
            backButton.intercept(() => {
                handleBackPress();
            }),
        [backButton],
    );
    useEffect(() => {
        Keyboard.dismiss();
        setOverlayCount((count) => count + 1);
        return () => {
            setOverlayCount((count) => count - 1);
        };
    }, [setOverlayCount]);

    return (
        <Portal>
            <Animated.View
                accessibilityViewIsModal
                entering={FadeIn.duration(TRANSITION_DURATION_MS)}
                exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
                // The portal host matches its children by index, so one overlay would reuse another.
                key={overlayId}
                onAccessibilityEscape={onDismiss}
                style={StyleSheet.absoluteFill}
            >
                <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                    <NavigationContext value={navigation}>
                        <ThemeScope scheme={scheme}>{children}</ThemeScope>
                    </NavigationContext>
                </KeyboardAvoidingView>
            </Animated.View>
        </Portal>
    );
}

/** Hosts overlays, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
    const [overlayCount, setOverlayCount] = useState(0);
    return (
        <SetOverlayCountContext value={setOverlayCount}>
            <PortalProvider>
                <View aria-hidden={overlayCount > 0} className="flex-1" collapsable={false}>
                    {children}
                </View>
            </PortalProvider>
        </SetOverlayCountContext>
    );
}
