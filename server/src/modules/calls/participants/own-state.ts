import type { ServerContext } from "../../../context.ts";
import type { StreamRequest } from "../../../media/media-server.ts";
import type { ParticipantRow } from "../repository.ts";
import type { SlotOwner } from "./ownership.ts";

import { sql } from "kysely";

import { ApiError } from "../../../api/api-error.ts";
import { CALL_CHANGED_TOPIC, changeCall } from "../change-call.ts";
import { updateParticipant } from "./slots.ts";

type OwnState = Pick<
    ParticipantRow,
    "enlargedParticipantIds" | "isCameraOn" | "isHandRaised" | "isMicrophoneOn" | "isSharingScreen"
>;

export async function saveOwnState(
    { database, processSignals }: ServerContext,
    owner: SlotOwner,
    state: Partial<OwnState>,
): Promise<void> {
    const { numUpdatedRows } = await database
        .updateTable("callParticipants")
        .set(state)
        .where("id", "=", owner.participantId)
        .where((builder) =>
            builder.or(
                Object.entries(state).map(
                    ([column, value]) => sql<boolean>`${sql.ref(column)} <> ${value}`,
                ),
            ),
        )
        .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
        processSignals.publish(CALL_CHANGED_TOPIC, owner.callId);
    }
}

/** One participant shares a screen at a time. */
export function claimScreen(context: ServerContext, owner: SlotOwner): Promise<void> {
    return changeCall(context, owner.callId, async ({ transaction }) => {
        const presenter = await transaction
            .selectFrom("callParticipants")
            .select("id")
            .where("callId", "=", owner.callId)
            .where("status", "=", "joined")
            .where("isSharingScreen", "=", true)
            .where("id", "<>", owner.participantId)
            .executeTakeFirst();
        if (presenter !== undefined) {
            throw new ApiError("screen_in_use", `participantId ${presenter.id} shares a screen`);
        }
        await updateParticipant(transaction, owner.participantId, { isSharingScreen: true });
    });
}

/** In a large call, a camera sends its upper layers only while someone requests them. */
export function saveEnlargedCameras(
    context: ServerContext,
    owner: SlotOwner,
    videos: StreamRequest[],
): Promise<void> {
    const enlargedParticipantIds = videos
        .filter(({ layer, source }) => source === "camera" && layer > 0)
        .map(({ participantId }) => participantId);
    return saveOwnState(context, owner, { enlargedParticipantIds });
}
