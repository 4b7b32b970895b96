import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";

/** Marks cached rows as possibly stale. */
export function RefreshFailedBanner({ onRetry }: { onRetry: () => unknown }): ReactNode {
    const { t } = useTranslation();
    return (
        <Banner
            action={{ label: t("retry"), onPress: onRetry }}
            className="mb-1"
            icon="alert-circle-outline"
            message={t("refreshFailed")}
        />
    );
}
