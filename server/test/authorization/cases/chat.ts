import type {
    AuthorizationCases,
    OperationInput,
    ProtectedCase,
    Scenario,
} from "../authorization-case.ts";

import { randomUUID } from "node:crypto";

import { createChannel, sendMessage, waitForMessageBacklog } from "../../support/chat.ts";
import { createMember } from "../../support/members.ts";
import { connectSocket } from "../../support/sockets.ts";

type ChatIds = Record<"channelId" | "messageId" | "ownerId", string>;

/** Creates a channel of the owner with one message. */
async function arrangeChat({ owner, server }: Scenario): Promise<ChatIds> {
    const channelId = await createChannel(owner);
    const socket = await connectSocket(server, owner);
    const messageId = await sendMessage({ ...owner, socket }, { body: "handover", channelId });
    return { channelId, messageId, ownerId: owner.id };
}

function defineMembersOnlyCase(getInput: (ids: ChatIds) => OperationInput): ProtectedCase {
    return {
        arrange: async (scenario) => getInput(await arrangeChat(scenario)),
        nonMember: "not_found",
        otherOrg: "not_found",
    };
}

function defineChannelCase(body?: object): ProtectedCase {
    return defineMembersOnlyCase(({ channelId }) => ({ body, params: { id: channelId } }));
}

function defineMessageCase(fields?: object): ProtectedCase {
    return defineMembersOnlyCase(({ messageId }) => ({
        body: { ...fields, messageId, operationId: randomUUID() },
    }));
}

const channelListCase: ProtectedCase = {
    arrange: async ({ owner }) => ({ privateValues: [await createChannel(owner)] }),
    nonMember: "filtered",
    otherOrg: "filtered",
};

export const chatCases: AuthorizationCases = {
    listChannels: channelListCase,
    getChannelStates: channelListCase,
    createChannel: {
        arrange: ({ owner }) => ({ body: { memberIds: [owner.id], name: "ward-4" } }),
        nonMember: "allowed",
        otherOrg: "not_found",
    },
    openDirectMessage: {
        arrange: async ({ owner, server }) => ({
            body: { userId: (await createMember(server, { orgId: owner.orgId })).id },
        }),
        nonMember: "allowed",
        otherOrg: "not_found",
    },
    getChannel: defineChannelCase(),
    renameChannel: defineChannelCase({ name: "ward-5" }),
    markChannelRead: defineChannelCase({ lastReadSequenceNumber: 1 }),
    muteChannel: defineChannelCase({ isMuted: true }),
    listChannelEvents: defineChannelCase(),
    listMessages: defineChannelCase(),
    listPinnedMessages: defineChannelCase(),
    addChannelMembers: defineMembersOnlyCase(({ channelId, ownerId }) => ({
        body: { userIds: [ownerId] },
        params: { id: channelId },
    })),
    removeChannelMember: defineMembersOnlyCase(({ channelId, ownerId }) => ({
        params: { id: channelId, userId: ownerId },
    })),
    getMessage: defineMembersOnlyCase(({ messageId }) => ({ params: { id: messageId } })),
    searchMessages: {
        async arrange(scenario) {
            const { messageId } = await arrangeChat(scenario);
            await waitForMessageBacklog(scenario.server);
            return { privateValues: [messageId], query: { query: "handover" } };
        },
        nonMember: "filtered",
        otherOrg: "filtered",
    },
    "message:send": defineMembersOnlyCase(({ channelId }) => ({
        body: { body: "hello", channelId, id: randomUUID() },
    })),
    "message:edit": defineMessageCase({ body: "edited" }),
    "message:delete": defineMessageCase(),
    "message:pin": defineMessageCase({ isPinned: true }),
    "reaction:toggle": defineMessageCase({ emoji: "👍", isActive: true }),
    "typing:report": defineMembersOnlyCase(({ channelId }) => ({
        body: { channelId, parentId: null },
    })),
};
