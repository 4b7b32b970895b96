import type { ServerContext } from "../../context.ts";
import type { DataSubject } from "../../hooks/personal-data.ts";

import { sql } from "kysely";

import { encryptChannelName } from "./channels/presenter.ts";
import { lockChannel, selectMemberChannels, updateChannelName } from "./channels/repository.ts";
import { appendEvent } from "./events/repository.ts";
import { deleteMember, listMemberIds } from "./members/repository.ts";
import { changeMessages, deleteSentMessages, publishStoredEvent } from "./messages/bulk-change.ts";
import { eraseReactions } from "./reactions/repository.ts";

/** Every step appends events, so that the other members' devices erase their copies too. */
export async function eraseChatData(context: ServerContext, subject: DataSubject): Promise<void> {
    await deleteSentMessages(context, { orgId: subject.orgId, senderIds: [subject.userId] });
    await removeReactions(context, subject);
    await leaveChannels(context, subject);
}

async function removeReactions(
    context: ServerContext,
    { orgId, userId }: DataSubject,
): Promise<void> {
    const channels = await context.database
        .selectFrom("reactions")
        .innerJoin("messages", "messages.id", "messageId")
        .select(["channelId", sql<string[]>`json_agg(DISTINCT message_id)`.as("messageIds")])
        .where("userId", "=", userId)
        .groupBy("channelId")
        .execute();
    for (const channel of channels) {
        await changeMessages(context, {
            ...channel,
            actorId: userId,
            applyChange: (transaction, messageIds) =>
                eraseReactions(transaction, messageIds, userId),
            orgId,
            type: "reaction.removed",
        });
    }
}

/** The deactivation has already marked the member's MLS leaves as stale. */
async function leaveChannels(context: ServerContext, subject: DataSubject): Promise<void> {
    const { orgId, userId } = subject;
    const cipher = await context.keyRing.getRecordCipher(orgId);
    const channels = await selectMemberChannels(context.database, userId)
        .where("kind", "=", "channel")
        .execute();
    for (const { id: channelId } of channels) {
        const sequenceNumber = await context.database.transaction().execute(async (transaction) => {
            await lockChannel(transaction, orgId, channelId);
            await deleteMember(transaction, channelId, userId);
            if ((await listMemberIds(transaction, channelId)).length === 0) {
                await updateChannelName(
                    transaction,
                    channelId,
                    encryptChannelName(cipher, channelId, ""),
                );
            }
            return appendEvent(transaction, subject, {
                channelId,
                type: "members.removed",
                userIds: [userId],
            });
        });
        await publishStoredEvent(context, { channelId, orgId, sequenceNumber });
    }
}
