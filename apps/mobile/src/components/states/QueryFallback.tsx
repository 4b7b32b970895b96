import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./Skeleton";

/** The part of a react-query result that the state components read. */
export interface QueryState {
    error: unknown;
    isPaused?: boolean;
    refetch: () => unknown;
}

/** What a screen shows while `query` has no data: offline, error with retry, or a skeleton. */
export function QueryFallback({ query }: { query?: QueryState }): ReactNode {
    const { t } = useTranslation();
    if (query?.isPaused) {
        return (
            <EmptyState
                icon="cloud-offline-outline"
                message={t("notCached.message")}
                title={t("notCached.title")}
            />
        );
    }
    if (query?.error) {
        return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    }
    return <SkeletonList />;
}
