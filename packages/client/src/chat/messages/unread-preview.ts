import type { Session } from "../../session";

import { getPlainText } from "../body/plain-text";
import { findMemberChannel } from "../storage/channels";
import { findMessage } from "../storage/messages";
import { FIRST_SEQUENCE_NUMBER } from "../sync/channel-sync";
import { getSummaryBody } from "./attachments";

interface UnreadPreview {
    /** Undefined for a DM. */
    channelName?: string;
    isMuted: boolean;
    senderName: string;
    /** Undefined in an E2E channel, whose plaintext must stay inside the app. */
    text?: string;
}

/** Resolves null if the message is read or deleted, or its channel is not accessible. */
export async function loadUnreadPreview(
    { api, database, services }: Session,
    { channelId, messageId }: { channelId: string; messageId: string },
): Promise<UnreadPreview | null> {
    // This also waits for the channel's received events to be stored.
    await services.chat.sync.syncChannel(channelId, FIRST_SEQUENCE_NUMBER);
    const channel = await findMemberChannel(database, channelId);
    if (!channel) return null;

    const message =
        (await findMessage(database, messageId)) ?? (await api.getMessage(messageId)).data;
    const isRead = message.parentId === null && message.version <= channel.lastReadSequenceNumber;
    if (isRead || message.deleted) return null;

    if (!services.members.getMember(message.senderId)) await services.members.syncMembers();
    const getName = (userId: string) => services.members.getMember(userId)?.displayName ?? "";
    return {
        channelName: channel.name ?? undefined,
        isMuted: channel.isMuted === 1,
        senderName: getName(message.senderId),
        text: channel.e2e ? undefined : getPlainText(getSummaryBody(message) ?? "", getName),
    };
}
