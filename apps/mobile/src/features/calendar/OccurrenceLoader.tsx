import type { EventKey, Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useOccurrence } from "@kontor/client/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BarHeader, EmptyState, QueryFallback, Screen } from "../../components";

interface OccurrenceLoaderProps extends EventKey {
    children: (occurrence: Occurrence) => ReactNode;
    /** Keeps the first result, so that an open form outlasts the event's deletion. */
    isFrozen?: boolean;
}

/** Renders a screen of its own until the occurrence is available. */
export function OccurrenceLoader({
    children,
    isFrozen = false,
    ...key
}: OccurrenceLoaderProps): ReactNode {
    const { t } = useTranslation("calendar");
    const query = useOccurrence(key);
    const [frozenOccurrence, setFrozenOccurrence] = useState<Occurrence>();
    const occurrence = frozenOccurrence ?? query.occurrence;

    if (isFrozen && occurrence && !frozenOccurrence) setFrozenOccurrence(occurrence);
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
                <QueryFallback query={query} skeleton="details" />
            )}
        </Screen>
    );
}
