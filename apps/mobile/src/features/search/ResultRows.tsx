import type { Member } from "@kontor/client/api";
import type { Occurrence } from "@kontor/client/calendar";
import type { ReactNode } from "react";

import { useSession } from "@kontor/client/session";
import { useNavigation } from "@react-navigation/native";

import { Icon, IconBadge, ListRow } from "../../components";
import { useFormats } from "../../i18n";
import { useShowDirectMessage } from "../chat";
import { MemberAvatar } from "../people";

/** Opens the DM with `member`, or the signed-in member's own profile. */
export function PersonResultRow({ member }: { member: Member }): ReactNode {
    const navigation = useNavigation();
    const isSelf = useSession().userId === member.id;
    const showDirectMessage = useShowDirectMessage();
    return (
        <ListRow
            leading={<MemberAvatar id={member.id} size={40} />}
            onPress={() => (isSelf ? navigation.navigate("Profile") : showDirectMessage(member.id))}
            subtitle={member.email}
            title={member.displayName}
            trailing={!isSelf && <Icon name="chatbubble-outline" size={18} tone="muted" />}
        />
    );
}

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
