import type { ServerEvent } from "../../../realtime/events.ts";

import { z } from "zod";

import { errorCodeSchema } from "../../../api/api-error.ts";
import { idSchema, timestampSchema } from "../../../api/schemas.ts";
import { defineServerEvent } from "../../../realtime/events.ts";

export type EmitEvent = <Payload>(event: ServerEvent<Payload>, payload: NoInfer<Payload>) => void;

export const participantStateSchema = z.object({
    isMicrophoneOn: z.boolean(),
    isCameraOn: z.boolean(),
    isHandRaised: z.boolean(),
});

const participantSchema = participantStateSchema
    .extend({
        id: idSchema,
        userId: idSchema.nullable().describe("Null for a guest"),
        displayName: z.string(),
        isHost: z.boolean(),
        isConnected: z.boolean(),
        isSharingScreen: z.boolean(),
    })
    .meta({ id: "CallParticipant" });

export type Participant = z.output<typeof participantSchema>;

const roomStateSchema = z
    .object({
        callId: idSchema,
        startedAt: timestampSchema.nullable(),
        isAdmissionRequired: z.boolean(),
        maxParticipantCount: z.int(),
        participants: z.array(participantSchema).describe("In join order. Empty until admission"),
        waitingGuests: z.array(participantSchema).describe("Empty unless the recipient can admit"),
        self: z.object({
            participantId: idSchema,
            isAdmitted: z.boolean(),
            hostMuteCount: z.int().describe("Increases each time the host mutes the recipient"),
            needsAllLayers: z.boolean().describe("False if others take only the lowest layer"),
        }),
    })
    .meta({ id: "RoomState" });

export type RoomState = z.output<typeof roomStateSchema>;

const assignmentSchema = z
    .object({
        mid: z.string(),
        participantId: idSchema,
        source: z.enum(["microphone", "camera", "screen"]),
    })
    .meta({ id: "StreamAssignment" });

export const participantsEvent = defineServerEvent("call:participants", roomStateSchema);
export const speakersEvent = defineServerEvent(
    "call:speakers",
    z.object({ participantIds: z.array(idSchema).describe("The latest speaker is first") }),
);
/** The room token is no longer valid. The socket closes next. */
export const closedEvent = defineServerEvent("call:closed", z.object({ code: errorCodeSchema }));
/** Asks for `call:heartbeat`. The server keeps the interval, because phones suspend timers. */
export const pingEvent = defineServerEvent("call:ping", z.object({}));
export const offerEvent = defineServerEvent("media:offer", z.object({ sdp: z.string() }));
export const assignmentsEvent = defineServerEvent(
    "media:assignments",
    z.object({ assignments: z.array(assignmentSchema) }),
);
export const qualityEvent = defineServerEvent("media:quality", z.object({ isPoor: z.boolean() }));
/** The media session ended. The slot stays, and `media:connect` starts a new session. */
export const mediaClosedEvent = defineServerEvent("media:closed", z.object({}));

export const roomServerEvents = [
    assignmentsEvent,
    closedEvent,
    mediaClosedEvent,
    offerEvent,
    participantsEvent,
    pingEvent,
    qualityEvent,
    speakersEvent,
];
