import type {
    AuthorizationCases,
    OperationInput,
    ProtectedCase,
    Scenario,
} from "../authorization-case.ts";

import { getCallLinkToken } from "../../../dev/fixtures/calls.ts";
import { changeCall, updateCall } from "../../../src/modules/calls/change-call.ts";
import { createCall } from "../../../src/modules/calls/create-call.ts";
import { endCall } from "../../../src/modules/calls/lifecycle.ts";
import { joinAsGuest, joinAsMember } from "../../../src/modules/calls/participants/join.ts";
import { openDirectMessage } from "../../../src/modules/chat/index.ts";
import { scheduleMeeting } from "../../support/calls.ts";
import { createChannel } from "../../support/chat.ts";
import { createMember } from "../../support/members.ts";

const HIDDEN = { nonMember: "not_found", otherOrg: "not_found" } as const;
const FILTERED = { nonMember: "filtered", otherOrg: "filtered" } as const;

async function startOwnCall({ owner, server: { context } }: Scenario) {
    const callId = await createCall(context, owner.caller);
    await joinAsMember(context, owner.caller, { callId });
    return { callId, token: await getCallLinkToken(context, callId) };
}

function createCallCase(body?: object): ProtectedCase {
    return {
        ...HIDDEN,
        arrange: async (scenario) => ({
            body,
            params: { id: (await startOwnCall(scenario)).callId },
        }),
    };
}

async function arrangeGuest(
    scenario: Scenario,
    isAdmissionRequired = false,
): Promise<OperationInput> {
    const { context } = scenario.server;
    const { callId, token } = await startOwnCall(scenario);
    await changeCall(context, callId, (change) => updateCall(change, { isAdmissionRequired }));
    const { participantId } = await joinAsGuest(context, null, { displayName: "Guest", token });
    return { params: { id: callId, participantId } };
}

async function arrangeLink(scenario: Scenario): Promise<OperationInput> {
    return { body: { displayName: "Guest", token: (await startOwnCall(scenario)).token } };
}

export const callCases: AuthorizationCases = {
    createCall: {
        ...HIDDEN,
        arrange: async ({ owner }) => ({ body: { channelId: await createChannel(owner) } }),
    },
    "call:join": {
        ...HIDDEN,
        arrange: async (scenario) => ({ body: { callId: (await startOwnCall(scenario)).callId } }),
    },
    listLiveCalls: {
        ...FILTERED,
        arrange: async (scenario) => ({ privateValues: [(await startOwnCall(scenario)).callId] }),
    },
    listUpcomingCalls: {
        ...FILTERED,
        arrange: async ({ owner, server }) => ({
            privateValues: [(await scheduleMeeting(server, owner, [1])).callId],
        }),
    },
    listRecentCalls: {
        ...FILTERED,
        async arrange(scenario) {
            const { context } = scenario.server;
            const { callId } = await startOwnCall(scenario);
            await changeCall(context, callId, (change) => endCall(context, change));
            return { privateValues: [callId] };
        },
    },
    declineCall: {
        ...HIDDEN,
        async arrange({ owner, server }) {
            const { caller } = await createMember(server, { orgId: owner.orgId });
            const channel = await openDirectMessage(server.context, caller, owner.id);
            const callId = await createCall(server.context, caller, channel.id);
            await joinAsMember(server.context, caller, { callId });
            return { params: { id: callId } };
        },
    },
    getCall: createCallCase(),
    getCallLink: createCallCase(),
    replaceCallLink: createCallCase(),
    updateCall: createCallCase({ isAdmissionRequired: true }),
    muteCallParticipant: { ...HIDDEN, arrange: arrangeGuest },
    removeCallParticipant: { ...HIDDEN, arrange: arrangeGuest },
    answerWaitingGuest: {
        ...HIDDEN,
        arrange: async (scenario) => ({
            ...(await arrangeGuest(scenario, true)),
            body: { isAdmitted: true },
        }),
    },
    getCallPage: { arrange: () => ({}), isPublic: true },
    previewCallLink: { arrange: arrangeLink, isPublic: true },
    joinCallAsGuest: { arrange: arrangeLink, isPublic: true },
};
