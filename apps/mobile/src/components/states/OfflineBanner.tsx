import type { ReactNode } from "react";

import { useIsOnline } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline) {
        return null;
    }
    return (
        <Banner
            icon="cloud-offline-outline"
            message={message ?? t("showingCached")}
            title={t("offline")}
        />
    );
}
