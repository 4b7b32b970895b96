import { z } from "zod";

import { NotificationKind } from "../api";

export const NOTIFICATION_KINDS = [...Object.values(NotificationKind), "reminder", "test"] as const;

/** The data of a socket notification, a push or a displayed notification. It holds only ids. */
const payloadSchema = z.object({
    kind: z.enum(NOTIFICATION_KINDS),
    targetId: z.string(),
    channelId: z.string().nullish(),
    parentId: z.string().nullish(),
    recurrenceId: z.string().optional(),
});

export type NotificationPayload = z.output<typeof payloadSchema>;

/** Returns undefined for data that this version cannot display, such as a kind of a newer server. */
export function parsePayload(data: unknown): NotificationPayload | undefined {
    return payloadSchema.safeParse(data).data;
}

/** The thread, conversation or record that `payload` opens. An item has one notification. */
export function getItemId({ channelId, parentId, targetId }: NotificationPayload): string {
    return parentId ?? channelId ?? targetId;
}
