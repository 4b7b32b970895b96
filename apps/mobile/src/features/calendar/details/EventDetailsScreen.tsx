import type { EventKey, Occurrence } from "@kontor/client/calendar";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { respondToEvent, useDeviceSync } from "@kontor/client/calendar";
import { useSession } from "@kontor/client/session";
import { useTranslation } from "react-i18next";

import {
    BarHeader,
    Card,
    LinkedText,
    OfflineBanner,
    Screen,
    ScrollBody,
    Section,
} from "../../../components";
import { AnswerButtons } from "../AnswerButtons";
import { DeviceSyncSwitch } from "../DeviceSyncSwitch";
import { OccurrenceLoader } from "../OccurrenceLoader";
import { AttendeeList } from "./AttendeeList";
import { CallButtons } from "./CallButtons";
import { EventFacts } from "./EventFacts";
import { OrganizerActions } from "./OrganizerActions";

export function EventDetailsScreen({ route }: StaticScreenProps<Readonly<EventKey>>): ReactNode {
    return (
        <OccurrenceLoader {...route.params}>
            {(occurrence) => <EventDetails occurrence={occurrence} />}
        </OccurrenceLoader>
    );
}

function EventDetails({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useTranslation("calendar");
    const session = useSession();
    const { event, notes, response } = occurrence;
    const isOrganizer = event.organizerId === session.userId;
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
                {!isOrganizer && (
                    <Section
                        hint={event.isRecurring ? t("answer.seriesHint") : undefined}
                        label={t("answer.question")}
                    >
                        <AnswerButtons
                            onAnswer={(answer) => respondToEvent(session, event.id, answer)}
                            response={response}
                        />
                    </Section>
                )}
                {notes !== "" && (
                    <Section label={t("notes")}>
                        <Card>
                            <LinkedText text={notes} />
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
