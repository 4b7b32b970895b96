import type { ReactNode } from "react";

import { isAppOutdated, useServerInfo } from "@kontor/client/server-info";
import { useTranslation } from "react-i18next";

import { EmptyState, Overlay, Screen, ScrollBody } from "../../components";
import { SignOutSection } from "./SignOutSection";

/** Covers the app while its server requires a newer version. It cannot be dismissed. */
export function UpdateRequiredNotice(): ReactNode {
    const { t } = useTranslation("settings");
    const serverInfo = useServerInfo();
    if (!serverInfo || !isAppOutdated(serverInfo)) return null;
    return (
        <Overlay onDismiss={() => undefined}>
            <Screen>
                <ScrollBody>
                    <EmptyState
                        icon="arrow-up-circle-outline"
                        message={t("updateRequired.message")}
                        title={t("updateRequired.title")}
                    />
                    <SignOutSection />
                </ScrollBody>
            </Screen>
        </Overlay>
    );
}
