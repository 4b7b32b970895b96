import "../global.css";

import { createClient } from "@kontor/client/core";
import { ClientProvider } from "@kontor/client/session";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ToastProvider } from "./components";
import { AppLockGate } from "./features/app-lock";
import { Navigation } from "./navigation/Navigation";
import { type AppPlatform, PlatformContext } from "./platform";
import { PreferencesProvider } from "./preferences";
import { AppErrorBoundary } from "./startup/AppErrorBoundary";
import { SessionLoader } from "./startup/SessionLoader";
import { OverlaySchemeProvider } from "./theme";

interface AppProps {
    defaultServerUrl: string;
    platform: AppPlatform;
}

export function App({ defaultServerUrl, platform }: AppProps): ReactNode {
    const [client] = useState(() => createClient({ defaultServerUrl, platform }));
    return (
        <PlatformContext value={platform}>
            <ClientProvider client={client}>
                <GestureHandlerRootView>
                    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                        <KeyboardProvider>
                            <PreferencesProvider>
                                <OverlaySchemeProvider>
                                    <ToastProvider>
                                        <AppErrorBoundary>
                                            <SessionLoader>
                                                <AppLockGate>
                                                    <Navigation />
                                                </AppLockGate>
                                            </SessionLoader>
                                        </AppErrorBoundary>
                                    </ToastProvider>
                                </OverlaySchemeProvider>
                            </PreferencesProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </ClientProvider>
        </PlatformContext>
    );
}
