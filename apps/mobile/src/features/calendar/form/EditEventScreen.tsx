import type { EventKey } from "@kontor/client/calendar";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { getEventValues, updateEvent } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import { OccurrenceLoader } from "../OccurrenceLoader";
import { EventForm } from "./EventForm";

/** Edits one occurrence if the route has a `recurrenceId`, and otherwise the whole event. */
export function EditEventScreen({ route }: StaticScreenProps<Readonly<EventKey>>): ReactNode {
    const { t } = useTranslation("calendar");
    const session = useSession();
    const isOccurrence = route.params.recurrenceId !== undefined;
    const scopeText = t(isOccurrence ? "scope.occurrence" : "scope.series");
    return (
        <OccurrenceLoader {...route.params}>
            {(occurrence) => (
                <EventForm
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
