import { z } from "zod";

import { refuseWith } from "../../../api/parse-input.ts";
import { idSchema, textSchema, timestampSchema } from "../../../api/schemas.ts";
import { MAX_CHANNEL_NAME_LENGTH } from "../limits.ts";
import { channelStateSchema } from "../member-state/schemas.ts";
import { memberIdsSchema } from "../members/schemas.ts";
import { messageSchema } from "../messages/schemas.ts";

const channelNameSchema = textSchema
    .min(1)
    .max(MAX_CHANNEL_NAME_LENGTH, refuseWith("channel_name_too_long"));

/** A channel as the caller sees it after the event `lastSequenceNumber`. */
export const channelSchema = channelStateSchema
    .extend({
        kind: z.enum(["channel", "dm"]),
        name: z.string().nullable(),
        e2e: z.boolean(),
        mlsGroupId: z.string().nullable(),
        joinedSequenceNumber: z
            .int32()
            .nullable()
            .describe("The commit that added the calling device to the MLS group"),
        creatorId: idSchema,
        memberIds: z.array(idSchema),
        lastMessage: messageSchema.nullable(),
        unreadMessages: z.array(z.object({ sequenceNumber: z.int32(), isMention: z.boolean() })),
        createdAt: timestampSchema,
    })
    .meta({ id: "Channel" });

const e2eChoiceSchema = z.boolean().optional().describe("The default is the org's e2eDefault");

export const newChannelSchema = z.object({
    id: idSchema.optional().describe("Makes a repeated request return the same channel"),
    name: channelNameSchema,
    memberIds: memberIdsSchema,
    e2e: e2eChoiceSchema,
});

export const directMessageSchema = z.object({ userId: idSchema, e2e: e2eChoiceSchema });

export const channelRenameSchema = z.object({ name: channelNameSchema });

export type Channel = z.output<typeof channelSchema>;
export type NewChannel = z.output<typeof newChannelSchema>;
