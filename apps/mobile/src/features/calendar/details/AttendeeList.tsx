import type { CalendarEvent } from "@kontor/client/api";
import type { ReactNode } from "react";

import { useMembersById } from "@kontor/client/members";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Button, ListRow, Section } from "../../../components";
import { MemberAvatar } from "../../people";

const PAGE_SIZE = 20;
const STATUS_ORDER = ["organizer", "yes", "maybe", "pending", "no"];
const STATUS_TONES = {
    maybe: "warning",
    no: "accent",
    organizer: "muted",
    pending: "muted",
    yes: "success",
} as const;

export function AttendeeList({ event }: { event: CalendarEvent }): ReactNode {
    const { t } = useTranslation(["calendar", "common"]);
    const membersById = useMembersById();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const { externalOrganizer, organizerId } = event;
    const attendees = event.attendees
        .map(({ response, userId }) => ({
            name: membersById.get(userId)?.displayName ?? "",
            status: userId === organizerId ? ("organizer" as const) : response,
            userId,
        }))
        .sort(
            (left, right) =>
                STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
                left.name.localeCompare(right.name),
        );

    return (
        <Section
            count={attendees.length + event.externalAttendees.length + (externalOrganizer ? 1 : 0)}
            label={t("attendees.title")}
        >
            {externalOrganizer && (
                <ListRow
                    leading={
                        <Avatar
                            id={externalOrganizer.email}
                            name={externalOrganizer.name || externalOrganizer.email}
                            size={34}
                        />
                    }
                    subtitle={`${t("response.organizer")} · ${externalOrganizer.email}`}
                    title={externalOrganizer.name || externalOrganizer.email}
                />
            )}
            {attendees.slice(0, visibleCount).map(({ name, status, userId }) => (
                <ListRow
                    key={userId}
                    leading={<MemberAvatar id={userId} />}
                    subtitle={t(`response.${status}`)}
                    subtitleTone={STATUS_TONES[status]}
                    title={name}
                />
            ))}
            {attendees.length > visibleCount && (
                <Button
                    label={t("common:loadMore")}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                    variant="text"
                />
            )}
            {event.externalAttendees.map(({ email, response }) => (
                <ListRow
                    key={email}
                    leading={<Avatar id={email} name={email} size={34} />}
                    subtitle={t(`response.${response}`)}
                    subtitleTone={STATUS_TONES[response]}
                    title={email}
                />
            ))}
        </Section>
    );
}
