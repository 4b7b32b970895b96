import { z } from "zod";

import { createPageSchema } from "../../api/pagination.ts";
import { idSchema, textSchema, timestampSchema, tokenSchema } from "../../api/schemas.ts";
import { MAX_GUEST_NAME_LENGTH, MAX_PARTICIPANT_COUNT } from "./limits.ts";

const titleSchema = z
    .string()
    .nullable()
    .describe("The meeting's title. Null for an ad-hoc call, and while the org key is unavailable");

const participantCountSchema = z.int().min(0).max(MAX_PARTICIPANT_COUNT);

export const callSchema = z
    .object({
        id: idSchema,
        status: z.enum(["scheduled", "live", "ended"]),
        title: titleSchema,
        hostId: idSchema,
        channelId: idSchema.nullable(),
        eventId: idSchema.nullable(),
        participantCount: participantCountSchema,
        maxParticipantCount: z.int(),
        participantUserIds: z.array(idSchema).describe("The members in the call, in join order"),
        ringingUserId: idSchema.nullable(),
        startedAt: timestampSchema.nullable(),
        endedAt: timestampSchema.nullable(),
    })
    .meta({ id: "Call" });

export type Call = z.output<typeof callSchema>;

export const callPageSchema = createPageSchema(callSchema, "CallPage");

const upcomingCallSchema = z
    .object({
        callId: idSchema,
        title: titleSchema,
        hostId: idSchema,
        attendeeCount: z.int(),
        startsAt: timestampSchema,
        endsAt: timestampSchema,
    })
    .meta({ id: "UpcomingCall" });

export type UpcomingCall = z.output<typeof upcomingCallSchema>;

export const upcomingCallPageSchema = createPageSchema(upcomingCallSchema, "UpcomingCallPage");

const recentCallSchema = z
    .object({
        id: idSchema,
        callId: idSchema,
        title: titleSchema,
        hostId: idSchema,
        channelId: idSchema.nullable(),
        outcome: z.enum(["joined", "missed", "declined", "unanswered"]),
        startedAt: timestampSchema,
        endedAt: timestampSchema,
    })
    .meta({ id: "RecentCall" });

export type RecentCall = z.output<typeof recentCallSchema>;

export const recentCallPageSchema = createPageSchema(recentCallSchema, "RecentCallPage");

export const callLinkSchema = z.object({ url: z.string() }).meta({ id: "CallLink" });

export const linkTokenSchema = z.object({ token: tokenSchema });

export const callPreviewSchema = z
    .object({
        callId: idSchema,
        orgId: idSchema,
        orgName: z.string(),
        title: titleSchema,
        hostName: z.string(),
        participantCount: participantCountSchema,
    })
    .meta({ id: "CallPreview" });

export type CallPreview = z.output<typeof callPreviewSchema>;

export const guestJoinSchema = linkTokenSchema.extend({
    displayName: textSchema.min(1).max(MAX_GUEST_NAME_LENGTH),
});

export type GuestJoin = z.output<typeof guestJoinSchema>;

export const admissionSchema = z.object({
    participantId: idSchema,
    roomToken: z.string().describe("The handshake token of the Socket.IO namespace /calls"),
});

export type Admission = z.output<typeof admissionSchema>;
