import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";

import { IconBadge, ListRow } from "../../components";
import { useFormats } from "../../i18n";

export function EventResultRow({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const navigation = useNavigation();
    const { formatDay, formatTime } = useFormats();
    const { event, isAllDay, location, recurrenceId, start, title } = occurrence;
    return (
        <ListRow
            leading={
                <IconBadge name={event.isRecurring ? "repeat-outline" : "calendar-clear-outline"} />
            }
            onPress={() => navigation.navigate("EventDetails", { eventId: event.id, recurrenceId })}
            subtitle={[formatDay(start), !isAllDay && formatTime(start), location]
                .filter(Boolean)
                .join(" · ")}
            title={title}
        />
    );
}
