import type { ReactNode } from "react";

import { getErrorCode } from "@kontor/client/api";
import { useTranslation } from "react-i18next";

import { DetailsSkeleton } from "./DetailsSkeleton";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { FormSkeleton } from "./FormSkeleton";
import { SkeletonList } from "./Skeleton";

const skeletons = { details: DetailsSkeleton, form: FormSkeleton, list: SkeletonList };

/** The part of a react-query result that the state components read. */
export interface QueryState {
    error: unknown;
    refetch: () => unknown;
}

/** What a screen shows while `query` has no data: offline, error with retry, or a skeleton. */
export function QueryFallback({
    query,
    skeleton = "list",
}: {
    query?: QueryState;
    skeleton?: keyof typeof skeletons;
}): ReactNode {
    const { t } = useTranslation();
    if (!query?.error) {
        const LoadingState = skeletons[skeleton];
        return <LoadingState />;
    }
    if (getErrorCode(query.error) === "network_error") {
        return (
            <EmptyState
                action={{ label: t("tryAgain"), onPress: query.refetch }}
                icon="cloud-offline-outline"
                message={t("notCached.message")}
                title={t("notCached.title")}
            />
        );
    }
    return <ErrorState error={query.error} onRetry={query.refetch} />;
}
