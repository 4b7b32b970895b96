import type { EventKey, Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useOccurrence } from "@kontor/client/calendar";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, QueryFallback, Screen } from "../../components";

interface OccurrenceLoaderProps extends EventKey {
    children: (occurrence: Occurrence) => ReactNode;
}

/** Renders a screen of its own until the occurrence is available. */
export function OccurrenceLoader({ children, ...key }: OccurrenceLoaderProps): ReactNode {
    const { t } = useTranslation("calendar");
    const { occurrence, ...query } = useOccurrence(key);
    if (occurrence) return children(occurrence);
    return (
        <Screen>
            <BarHeader title={t("event")} />
            {occurrence === null ? (
                <EmptyState
                    icon="calendar-outline"
                    message={t("missing.message")}
                    title={t("missing.title")}
                />
            ) : (
                <QueryFallback query={query} />
            )}
        </Screen>
    );
}
