import type { ReactNode } from "react";

import { createFakePlatform } from "@kontor/testing/fake-platform";
import { render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ConfirmProvider, ToastProvider } from "../src/components";
import { I18nProvider } from "../src/i18n";
import { PlatformContext } from "../src/platform";
import { createFakeAppPlatform, type FakeAppPlatform } from "./fake-app-platform";

/** Renders `element` inside the providers of the design system, without a client or a server. */
export async function renderComponent(
    element: ReactNode,
    platform = createFakeAppPlatform(createFakePlatform()),
): Promise<FakeAppPlatform> {
    await render(
        <PlatformContext value={platform}>
            <GestureHandlerRootView>
                <I18nProvider locale="en-GB">
                    <ToastProvider>
                        <ConfirmProvider>{element}</ConfirmProvider>
                    </ToastProvider>
                </I18nProvider>
            </GestureHandlerRootView>
        </PlatformContext>,
    );
    return platform;
}
