import type { EventKey, Occurrence } from "@kontor/client/calendar";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useDeviceSync } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    Card,
    OfflineBanner,
    Screen,
    ScrollBody,
    Section,
    Text,
} from "../../../components";
import { DeviceSyncSwitch } from "../DeviceSyncSwitch";
import { OccurrenceLoader } from "../OccurrenceLoader";
import { AttendeeList } from "./AttendeeList";
import { CallButtons } from "./CallButtons";
import { EventFacts } from "./EventFacts";
import { OrganizerActions } from "./OrganizerActions";
import { ResponseButtons } from "./ResponseButtons";

export function EventDetailsScreen({ route }: StaticScreenProps<Readonly<EventKey>>): ReactNode {
    return (
        <OccurrenceLoader {...route.params}>
            {(occurrence) => <EventDetails occurrence={occurrence} />}
        </OccurrenceLoader>
    );
}

function EventDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation("calendar");
    const { event, notes } = occurrence;
    const isOrganizer = event.organizerId === useSession().userId;
    const { isEnabled, setEventSync } = useDeviceSync(event.id);
    return (
        <Screen>
            <BarHeader
                actions={isOrganizer && <OrganizerActions occurrence={occurrence} />}
                title={t("event")}
            />
            <OfflineBanner />
            <ScrollBody>
                <EventFacts occurrence={occurrence} />
                {event.callId !== null && <CallButtons callId={event.callId} />}
                {!isOrganizer && <ResponseButtons occurrence={occurrence} />}
                {notes !== "" && (
                    <Section label={t("notes")}>
                        <Card>
                            <Text selectable>{notes}</Text>
                        </Card>
                    </Section>
                )}
                <AttendeeList event={event} />
                <Section>
                    <DeviceSyncSwitch
                        onChange={(value) => setEventSync(event.id, value)}
                        value={isEnabled}
                    />
                </Section>
            </ScrollBody>
        </Screen>
    );
}
