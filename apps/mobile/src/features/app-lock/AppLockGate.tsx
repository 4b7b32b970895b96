import { useSessionState } from "@kontor/client/session";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Button, Logo, Text, ToastProvider, useToast } from "../../components";
import { usePlatform } from "../../platform";
import { usePreferences } from "../../preferences";
import { useLockState } from "./use-lock-state";

/** Covers `children` while the app is locked. They stay mounted, so calls and drafts continue. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
    const { deviceLock, logger } = usePlatform();
    const isSignedIn = useSessionState().status === "signed-in";
    const isEnabled = usePreferences().isAppLockEnabled && isSignedIn;
    const { lockState, unlock } = useLockState(isEnabled);

    useEffect(() => {
        deviceLock
            .setPreviewHidden(isEnabled)
            .catch((error: unknown) =>
                logger.error("Protecting the app switcher preview failed", error),
            );
    }, [deviceLock, isEnabled, logger]);

    return (
        <>
            <View aria-hidden={lockState !== "unlocked"} className="flex-1" collapsable={false}>
                {/* The outer provider would draw their toasts, which name files, over the lock. */}
                <ToastProvider>{children}</ToastProvider>
            </View>
            {lockState !== "unlocked" && (
                <View className="absolute inset-0 items-center justify-center gap-2 bg-background px-8">
                    <Logo size={64} />
                    {lockState === "locked" && <UnlockPrompt onUnlock={unlock} />}
                </View>
            )}
        </>
    );
}

function UnlockPrompt({ onUnlock }: { onUnlock: () => void }): ReactNode {
    const { t } = useTranslation(["settings", "common"]);
    const { deviceLock } = usePlatform();
    const { showError } = useToast();

    async function requestUnlock(): Promise<void> {
        const result = await deviceLock.authenticate({
            cancelLabel: t("common:cancel"),
            promptMessage: t("appLock.prompt"),
        });
        // `unavailable` unlocks too: only someone who knows the device's passcode can remove it.
        if (result !== "rejected") onUnlock();
    }

    const promptOnMount = useEffectEvent(() => void requestUnlock().catch(showError));
    useEffect(() => {
        Keyboard.dismiss();
        promptOnMount();
    }, []);

    return (
        <>
            <Text className="mt-5 text-center" role="heading" variant="heading">
                {t("appLock.lockedTitle")}
            </Text>
            <Text className="text-center" tone="muted">
                {t("appLock.lockedMessage")}
            </Text>
            <Button
                className="mt-6 self-stretch"
                icon="lock-open-outline"
                label={t("appLock.unlock")}
                onPress={requestUnlock}
            />
        </>
    );
}
