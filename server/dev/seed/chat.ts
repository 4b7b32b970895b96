import type { ServerContext } from "../../src/context.ts";
import type { SeedConversation, SeedMessage } from "./chat-conversations.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "../../src/clock.ts";
import {
    createChannel,
    createMessageSender,
    deleteMessage,
    editMessage,
    markChannelRead,
    openDirectMessage,
    pinMessage,
    setReaction,
} from "../../src/modules/chat/index.ts";
import { SEED_CONVERSATIONS } from "./chat-conversations.ts";
import { uploadSeedFile } from "./seed-files.ts";
import { backdateContext } from "./seeded-org.ts";

export async function seedChat(context: ServerContext, org: SeededOrg): Promise<void> {
    for (const conversation of SEED_CONVERSATIONS) {
        await seedConversation(context, org, conversation);
    }
    // Only devices can encrypt, so it has no messages. The first one to sign in creates its group.
    await createChannel(context, org.getCaller("anna"), {
        e2e: true,
        memberIds: ["marek", "sofia"].map((name) => org.getCaller(name).userId),
        name: "tumour-board",
    });
}

async function seedConversation(
    context: ServerContext,
    org: SeededOrg,
    { channel, creator, messages }: SeedConversation,
): Promise<void> {
    const caller = org.getCaller(creator);
    const members = ("peer" in channel ? [channel.peer] : channel.members).map(org.getCaller);
    const memberIds = members.map((member) => member.userId);
    const { id: channelId } =
        "peer" in channel
            ? await openDirectMessage(context, caller, org.getCaller(channel.peer).userId)
            : await createChannel(context, caller, { memberIds, name: channel.name });

    let isRead = true;
    for (const message of messages) {
        const sequenceNumber = await seedMessage(
            context,
            org,
            { channelId, parentId: null },
            message,
        );
        isRead &&= !message.startsUnread;
        for (const reader of isRead ? [caller, ...members] : []) {
            await markChannelRead(context, reader, channelId, sequenceNumber);
        }
    }
}

/** Returns the message's sequence number. */
async function seedMessage(
    context: ServerContext,
    org: SeededOrg,
    timeline: { channelId: string; parentId: string | null },
    message: SeedMessage,
): Promise<number> {
    const pastContext = backdateContext(context, message.ageMinutes * MINUTE_MS);
    const sender = org.getCaller(message.sender);
    const id = randomUUID();
    const createOperation = () => ({ messageId: id, operationId: randomUUID() });

    const sendMessage = createMessageSender(pastContext);
    const file = message.attachment && (await uploadSeedFile(context, sender, message.attachment));
    const result = await sendMessage(sender, {
        attachments: file && [{ ...file, thumbnail: null }],
        ...timeline,
        ...createContent(org, message.body),
        id,
    });
    for (const [emoji, firstNames] of Object.entries(message.reactions ?? {})) {
        for (const caller of firstNames.map(org.getCaller)) {
            await setReaction(pastContext, caller, { ...createOperation(), emoji, isActive: true });
        }
    }
    for (const reply of message.replies ?? []) {
        await seedMessage(context, org, { ...timeline, parentId: id }, reply);
    }
    if (message.editedBody) {
        const content = createContent(org, message.editedBody);
        await editMessage(pastContext, sender, { ...createOperation(), ...content });
    }
    if (message.isPinned) {
        await pinMessage(pastContext, sender, { ...createOperation(), isPinned: true });
    }
    if (message.isDeleted) {
        await deleteMessage(pastContext, sender, createOperation());
    }
    return result.sequenceNumber;
}

function createContent(org: SeededOrg, text: string) {
    const mentionedUserIds: string[] = [];
    const body = text.replace(/@([a-z]+)/g, (_match, firstName: string) => {
        const { userId } = org.getCaller(firstName);
        mentionedUserIds.push(userId);
        return `<@${userId}>`;
    });
    return { body, mentionedUserIds };
}
