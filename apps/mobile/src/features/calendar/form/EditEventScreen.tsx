import type { EventFormValues, EventKey } from "@kontor/client/calendar";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { changesSeriesDates, getEventValues, updateEvent } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../../components";
import { OccurrenceLoader } from "../OccurrenceLoader";
import { EventForm } from "./EventForm";

/** Edits one occurrence if the route has a `recurrenceId`, and otherwise the whole event. */
export function EditEventScreen({ route }: StaticScreenProps<Readonly<EventKey>>): ReactNode {
    const { t } = useTranslation("calendar");
    const session = useSession();
    const confirm = useConfirm();
    const isOccurrence = route.params.recurrenceId !== undefined;
    const scopeText = t(isOccurrence ? "scope.occurrence" : "scope.series");

    async function confirmSeriesMove(
        previous: EventFormValues,
        next: EventFormValues,
    ): Promise<boolean> {
        if (isOccurrence || !changesSeriesDates(previous, next)) return true;
        return confirm({
            confirmLabel: t("move.confirm"),
            message: t("move.message"),
            title: t("move.title"),
        });
    }

    return (
        <OccurrenceLoader isFrozen {...route.params}>
            {(occurrence) => (
                <EventForm
                    confirmSave={(values) =>
                        confirmSeriesMove(getEventValues(occurrence.event), values)
                    }
                    detailsKey={route.params}
                    eventId={occurrence.event.id}
                    initialValues={getEventValues(
                        occurrence.event,
                        isOccurrence ? occurrence : undefined,
                    )}
                    isOccurrence={isOccurrence}
                    onSave={(values) => updateEvent(session, route.params, values)}
                    subtitle={occurrence.event.isRecurring ? scopeText : undefined}
                    title={t("editEvent")}
                />
            )}
        </OccurrenceLoader>
    );
}
