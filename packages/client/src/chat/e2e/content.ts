import type { Message } from "../../api";
import type { ApplicationMessage } from "../../mls";

import { z } from "zod";

import { secretSchema } from "../../mls";
import { encryptedAttachmentsSchema } from "./attachments";

const contentSchema = z.object({
    /** 0 for the message as first sent. Each edit has a higher one than the text it replaces. */
    revision: z.int32().min(0),
    body: z.string(),
    reactionKey: secretSchema,
    /** An edit has none. */
    attachments: encryptedAttachmentsSchema,
});

/** The plaintext of a message or an edit. */
export type MessageContent = z.infer<typeof contentSchema>;

export type MessageAddress = Pick<Message, "channelId" | "id" | "parentId">;

export function encodeContent(
    address: MessageAddress,
    content: MessageContent,
): ApplicationMessage {
    return {
        plaintext: JSON.stringify(content),
        authenticatedData: getAuthenticatedData(address, content),
    };
}

/** Throws unless the sender signed `message` for `address`. */
export function decodeContent(
    address: MessageAddress,
    message: ApplicationMessage,
): MessageContent {
    const content = contentSchema.parse(JSON.parse(message.plaintext));
    if (message.authenticatedData !== getAuthenticatedData(address, content)) {
        throw new Error(`authenticatedData does not belong to messageId ${address.id}`);
    }
    return content;
}

function getAuthenticatedData(
    { channelId, id, parentId }: MessageAddress,
    { revision }: MessageContent,
): string {
    return JSON.stringify([channelId, id, parentId, revision]);
}
