import { z } from "zod";

import { pageQuerySchema } from "../../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../../api/schemas.ts";
import { defineServerEvent } from "../../../realtime/events.ts";
import { messageSchema } from "../messages/schemas.ts";

const eventHeaderSchema = z.object({
    channelId: idSchema,
    sequenceNumber: z.int32(),
    actorId: idSchema,
    createdAt: timestampSchema
        .optional()
        .describe("Absent from message.created, and from a devices.revoked on the socket"),
});

const messageEventSchema = eventHeaderSchema
    .extend({
        type: z.enum([
            "message.created",
            "message.edited",
            "message.deleted",
            "message.pinned",
            "message.unpinned",
        ]),
        // The state when the event is read, so its version can exceed sequenceNumber.
        message: messageSchema,
        editCiphertext: z
            .string()
            .optional()
            .describe("Only over HTTP, for a device that joined before the message was sent"),
    })
    .meta({ id: "ChannelMessageEvent" });

const reactionEventSchema = eventHeaderSchema
    .extend({
        type: z.enum(["reaction.added", "reaction.removed"]),
        messageId: idSchema,
        emoji: z
            .string()
            .nullable()
            .describe("Null once erased. A removal then covers every reaction of the actor"),
    })
    .meta({ id: "ChannelReactionEvent" });

const membersEventSchema = eventHeaderSchema
    .extend({
        type: z.enum(["members.added", "members.removed", "devices.revoked"]),
        userIds: z.array(idSchema),
    })
    .meta({ id: "ChannelMembersEvent" });

const renameEventSchema = eventHeaderSchema
    .extend({ type: z.enum(["channel.renamed"]), name: z.string().nullable() })
    .meta({ id: "ChannelRenameEvent" });

const commitEventSchema = eventHeaderSchema
    .extend({
        type: z.enum(["mls.committed"]),
        commit: z.string(),
        messageCount: z.int32().describe("The channel's last timelineIndex before the commit"),
    })
    .meta({ id: "ChannelCommitEvent" });

export const channelEventSchema = z
    .union([
        messageEventSchema,
        reactionEventSchema,
        membersEventSchema,
        renameEventSchema,
        commitEventSchema,
    ])
    .meta({ id: "ChannelEvent" });

export const eventQuerySchema = pageQuerySchema.extend({
    after: z.coerce.number().pipe(z.int32().min(0)).default(0),
});

/** A client that has applied the events up to `sequenceNumber` has the operation's result. */
export const changeResultSchema = z.object({ sequenceNumber: z.int32() });

export const messageNewEvent = defineServerEvent("message:new", messageEventSchema);

export const messageUpdateEvent = defineServerEvent(
    "message:update",
    z.union([messageEventSchema, reactionEventSchema]),
);

export const channelUpdateEvent = defineServerEvent(
    "channel:update",
    z.union([membersEventSchema, renameEventSchema, commitEventSchema]),
);

export type ChangeResult = z.output<typeof changeResultSchema>;
export type ChannelEvent = z.output<typeof channelEventSchema>;
export type EventQuery = z.output<typeof eventQuerySchema>;
