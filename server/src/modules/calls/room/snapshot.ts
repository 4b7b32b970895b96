import type { ServerContext } from "../../../context.ts";
import type { CallRow, ParticipantRow } from "../repository.ts";
import type { Participant, RoomState } from "./events.ts";

import { decryptCallText } from "../encryption.ts";
import { MAX_PARTICIPANT_COUNT, MAX_SMALL_CALL_SIZE } from "../limits.ts";
import { canAdmitGuests } from "../policy.ts";

export interface RoomSnapshot {
    call: CallRow;
    enlargedParticipantIds: Set<string>;
    participants: Participant[];
    rowsById: Map<string, ParticipantRow>;
    waitingGuests: Participant[];
}

export async function loadRoomSnapshot(
    { config, database }: ServerContext,
    callId: string,
): Promise<RoomSnapshot> {
    const rows = await database
        .selectFrom("callParticipants")
        .leftJoin("users", "users.id", "callParticipants.userId")
        .selectAll("callParticipants")
        .select("users.displayName")
        .where("callId", "=", callId)
        .where("callParticipants.status", "<>", "left")
        .orderBy("joinedAt")
        .orderBy("callParticipants.id")
        .execute();
    // Read second: if the end of the call deleted the rows, this row has the reason.
    const call = await database
        .selectFrom("calls")
        .selectAll()
        .where("id", "=", callId)
        .executeTakeFirstOrThrow();

    function presentParticipant(row: (typeof rows)[number]): Participant {
        return {
            displayName: row.encryptedGuestName
                ? decryptCallText(config, row.id, row.encryptedGuestName)
                : (row.displayName ?? ""),
            id: row.id,
            isCameraOn: row.isCameraOn,
            isConnected: row.connectionId !== null,
            isHandRaised: row.isHandRaised,
            isHost: row.userId === call.hostId,
            isMicrophoneOn: row.isMicrophoneOn,
            isSharingScreen: row.isSharingScreen,
            userId: row.userId,
        };
    }

    const joinedRows = rows.filter(({ status }) => status === "joined");
    return {
        call,
        enlargedParticipantIds: new Set(joinedRows.flatMap((row) => row.enlargedParticipantIds)),
        participants: joinedRows.map(presentParticipant),
        rowsById: new Map(rows.map((row) => [row.id, row])),
        waitingGuests: rows.filter(({ status }) => status === "waiting").map(presentParticipant),
    };
}

export function presentRoomState(snapshot: RoomSnapshot, recipient: ParticipantRow): RoomState {
    const { call, enlargedParticipantIds, participants, waitingGuests } = snapshot;
    const isAdmitted = recipient.status === "joined";
    const userIds = participants.map(({ userId }) => userId);
    return {
        callId: call.id,
        isAdmissionRequired: call.isAdmissionRequired,
        maxParticipantCount: MAX_PARTICIPANT_COUNT,
        participants: isAdmitted ? participants : [],
        self: {
            hostMuteCount: recipient.hostMuteCount,
            isAdmitted,
            needsAllLayers:
                participants.length <= MAX_SMALL_CALL_SIZE ||
                enlargedParticipantIds.has(recipient.id),
            participantId: recipient.id,
        },
        startedAt: call.startedAt?.toISOString() ?? null,
        waitingGuests: canAdmitGuests(call.hostId, userIds, recipient.userId) ? waitingGuests : [],
    };
}
