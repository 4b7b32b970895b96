import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import {
    createEvent,
    createEventId,
    getDefaultStart,
    getNewEventValues,
    toDay,
} from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../../components";
import { EventForm } from "./EventForm";

export function NewEventScreen({
    route,
}: StaticScreenProps<{ start: string } | undefined>): ReactNode {
    const { t } = useTranslation("calendar");
    const session = useSession();
    const navigation = useNavigation();
    const { showToast } = useToast();
    const [eventId] = useState(() => createEventId());
    const requestedStart = dayjs(route.params?.start ?? null);
    const start = requestedStart.isValid()
        ? requestedStart.toDate()
        : getDefaultStart(toDay(new Date()));
    return (
        <EventForm
            eventId={eventId}
            initialValues={getNewEventValues(start)}
            onSave={async (values) => {
                await createEvent(session, eventId, values);
                showToast(t("created"), {
                    label: t("open"),
                    onPress: () => navigation.navigate("EventDetails", { eventId }),
                });
            }}
            title={t("newEvent")}
        />
    );
}
