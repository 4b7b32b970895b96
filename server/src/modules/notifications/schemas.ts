import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineServerEvent } from "../../realtime/events.ts";

const MAX_PUSH_TOKEN_LENGTH = 4096;

/** `channel_message` is only pushed. A connected device derives it from `message:new`. */
const kindSchema = z
    .enum([
        "message",
        "mention",
        "channel_message",
        "call",
        "task",
        "invitation",
        "mail",
        "byok_alert",
        "password_reset",
    ])
    .meta({ id: "NotificationKind" });

/** Holds only ids. The device builds the text from data that it is allowed to read. */
const notificationSchema = z
    .object({
        kind: kindSchema,
        targetId: idSchema.describe("The message, call, task, event, mail, org or member"),
        actorId: idSchema.nullable().describe("The member who caused the notification"),
        channelId: idSchema.nullish(),
        parentId: idSchema.nullish().describe("The thread of a reply"),
    })
    .meta({ id: "MemberNotification" });

export type MemberNotification = z.output<typeof notificationSchema>;

export const notificationEvent = defineServerEvent("notification:new", notificationSchema);

export const pushRegistrationSchema = z.object({
    token: z
        .string()
        .max(MAX_PUSH_TOKEN_LENGTH)
        .regex(/^[!-~]+$/),
    kinds: z.array(kindSchema).max(kindSchema.options.length),
});

export type PushRegistration = z.output<typeof pushRegistrationSchema>;

export interface Delivery {
    notification: MemberNotification;
    userIds: string[];
}
