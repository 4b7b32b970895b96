import type { ServerContext } from "../../src/context.ts";
import type { SeededOrg } from "./seeded-org.ts";

import { HOUR_MS, MINUTE_MS } from "../../src/clock.ts";
import { changeCall } from "../../src/modules/calls/change-call.ts";
import { createCall } from "../../src/modules/calls/create-call.ts";
import { endCall } from "../../src/modules/calls/lifecycle.ts";
import { joinAsMember } from "../../src/modules/calls/participants/join.ts";
import { updateParticipant } from "../../src/modules/calls/participants/slots.ts";
import { openDirectMessage } from "../../src/modules/chat/index.ts";
import { addSimulatedGuest, simulateConnection } from "../fixtures/calls.ts";
import { backdateContext } from "./seeded-org.ts";

const LIVE_CHANNEL_NAME = "ward-4-handover";

/** Recent and oldest first, because the audit log lists entries in the order of their insertion. */
const PAST_DM_CALLS = [
    { ageMs: HOUR_MS, durationMs: 14 * MINUTE_MS, joinedBy: ["anna", "sofia"], peer: "sofia" },
    { ageMs: 25 * MINUTE_MS, durationMs: 0.5 * MINUTE_MS, joinedBy: ["sofia"], peer: "sofia" },
];

export async function seedCalls(context: ServerContext, org: SeededOrg): Promise<void> {
    const anna = org.getCaller("anna");
    for (const { ageMs, durationMs, joinedBy, peer } of PAST_DM_CALLS) {
        const startContext = backdateContext(context, ageMs);
        const channel = await openDirectMessage(context, anna, org.getCaller(peer).userId);
        const callId = await createCall(startContext, anna, channel.id);
        for (const firstName of joinedBy) {
            await joinAsMember(startContext, org.getCaller(firstName), { callId });
        }
        const endContext = backdateContext(context, ageMs - durationMs);
        await changeCall(endContext, callId, (change) => endCall(endContext, change));
    }
    await seedLiveCall(backdateContext(context, 12 * MINUTE_MS), org);
}

async function seedLiveCall(context: ServerContext, org: SeededOrg): Promise<void> {
    const cipher = await context.keyRing.getRecordCipher(org.id);
    const channels = await context.database
        .selectFrom("channels")
        .select(["encryptedName", "id"])
        .where("orgId", "=", org.id)
        .execute();
    const channel = channels.find(
        ({ encryptedName, id }) =>
            encryptedName && cipher.decryptText(`${id}:name`, encryptedName) === LIVE_CHANNEL_NAME,
    );

    const callId = await createCall(context, org.getCaller("marek"), channel?.id);
    for (const firstName of ["marek", "sofia", "jonas", "elise"]) {
        const { participantId } = await joinAsMember(context, org.getCaller(firstName), { callId });
        await simulateConnection(context, participantId);
        await updateParticipant(context.database, participantId, {
            isHandRaised: firstName === "jonas",
            isMicrophoneOn: firstName === "marek" || firstName === "jonas",
        });
    }
    await addSimulatedGuest(context, callId, "F. Bianchi");
}
