import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components";

/** Replaces "No results" for a search that has not reached the server, which can have matches. */
export function NoDeviceResults(): ReactNode {
    const { t } = useTranslation("search");
    return (
        <EmptyState
            icon="phone-portrait-outline"
            message={t("noDeviceResults.message")}
            title={t("noDeviceResults.title")}
        />
    );
}
