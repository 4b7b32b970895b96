import type { Session } from "../session";
import type { NotificationPayload } from "./payload";

import { getErrorCode } from "../api";
import { toOccurrence } from "../calendar";
import { loadUnreadPreview } from "../chat";
import { getDisplayName } from "../mail";

/** The members' own words in a notification. The app adds the translated text. */
export interface NotificationDetails {
    channelName?: string;
    eventState?: "cancelled" | "changed" | "unanswered";
    eventTime?: { isAllDay: boolean; start: Date };
    senderName?: string;
    text?: string;
}

/** Resolves null if nothing should be displayed, and empty details if loading them fails. */
export async function loadDetails(
    session: Session,
    payload: NotificationPayload,
): Promise<NotificationDetails | null> {
    try {
        return await fetchDetails(session, payload);
    } catch (error) {
        session.platform.logger.warn(
            `Loading a notification of kind ${payload.kind} failed`,
            error,
        );
        // The mute state of the channel is unknown.
        return getErrorCode(error) === "not_found" || payload.kind === "channel_message"
            ? null
            : {};
    }
}

async function fetchDetails(
    session: Session,
    payload: NotificationPayload,
): Promise<NotificationDetails | null> {
    const { api, services } = session;
    switch (payload.kind) {
        case "byok_alert":
        case "password_reset":
        case "reminder":
        case "test":
            return {};
        case "call": {
            const { data: call } = await api.getCall(payload.targetId);
            return { senderName: services.members.getMember(call.hostId)?.displayName };
        }
        case "channel_message":
        case "mention":
        case "message":
            return fetchMessageDetails(session, payload);
        case "invitation":
            return fetchEventDetails(session, payload.targetId);
        case "mail": {
            const { data: mail } = await api.getMail(payload.targetId);
            return { senderName: getDisplayName(mail.from), text: mail.subject || mail.snippet };
        }
        case "task":
            return { text: (await api.getTask(payload.targetId)).data.title };
    }
}

async function fetchMessageDetails(
    session: Session,
    { channelId, kind, targetId }: NotificationPayload,
): Promise<NotificationDetails | null> {
    const preview =
        channelId && (await loadUnreadPreview(session, { channelId, messageId: targetId }));
    if (!preview) return null;
    const { isMuted, ...details } = preview;
    // The server announces a DM with the kind `message`.
    const isDirect = details.channelName === undefined;
    return kind === "channel_message" && (isMuted || isDirect) ? null : details;
}

async function fetchEventDetails(
    { api, services, userId }: Session,
    eventId: string,
): Promise<NotificationDetails> {
    // Read before the request, during which a cancelled event leaves the store.
    const storedOccurrence = services.calendar.occurrenceStore
        .getState()
        ?.find(({ event }) => event.id === eventId);
    try {
        const { isAllDay, response, start, title } = toOccurrence(
            (await api.getEvent(eventId)).data,
            userId,
        );
        return {
            eventState: response === "pending" ? "unanswered" : "changed",
            eventTime: { isAllDay, start },
            text: title,
        };
    } catch (error) {
        if (getErrorCode(error) !== "not_found") throw error;
        return { eventState: "cancelled", text: storedOccurrence?.title };
    }
}
