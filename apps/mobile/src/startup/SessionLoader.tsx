import type { ReactNode } from "react";

import { useClient, useSessionState } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Button, ConfirmProvider, EmptyState, Screen, ScrollBody, useConfirm } from "../components";
import { useHideSplashScreen } from "./use-hide-splash-screen";

/** Keeps the splash screen visible until the stored session is restored, then renders `children`. */
export function SessionLoader({ children }: { children: ReactNode }): ReactNode {
    const { status } = useSessionState();
    useHideSplashScreen(status !== "restoring");
    if (status === "failed") {
        return (
            <ConfirmProvider>
                <StorageFailureScreen />
            </ConfirmProvider>
        );
    }
    return status === "restoring" ? null : children;
}

function StorageFailureScreen(): ReactNode {
    const { t } = useTranslation();
    const client = useClient();
    const confirm = useConfirm();

    async function eraseLocalData(): Promise<void> {
        const isConfirmed = await confirm({
            confirmLabel: t("storageFailure.erase"),
            message: t("storageFailure.eraseMessage"),
            title: t("storageFailure.eraseTitle"),
        });
        if (isConfirmed) {
            await client.signOut();
        }
    }

    return (
        <Screen>
            <ScrollBody>
                <EmptyState
                    action={{ label: t("tryAgain"), onPress: () => client.start() }}
                    icon="lock-closed-outline"
                    message={t("storageFailure.message")}
                    title={t("storageFailure.title")}
                />
                <Button label={t("storageFailure.erase")} onPress={eraseLocalData} variant="text" />
            </ScrollBody>
        </Screen>
    );
}
