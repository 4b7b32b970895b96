import { z } from "zod";

import { idSchema } from "../../api/schemas.ts";
import { defineServerEvent } from "../../realtime/events.ts";

/** Holds only ids. The device builds the text from data that it is allowed to read. */
const notificationSchema = z
    .object({
        kind: z
            .enum([
                "message",
                "mention",
                "call",
                "task",
                "invitation",
                "mail",
                "byok_alert",
                "password_reset",
            ])
            .meta({ id: "NotificationKind" }),
        targetId: idSchema.describe("The message, call, task, event, mail, org or member"),
        actorId: idSchema.nullable().describe("The member who caused the notification"),
        channelId: idSchema.nullish(),
        parentId: idSchema.nullish().describe("The thread of a reply"),
    })
    .meta({ id: "MemberNotification" });

export type MemberNotification = z.output<typeof notificationSchema>;

export const notificationEvent = defineServerEvent("notification:new", notificationSchema);
