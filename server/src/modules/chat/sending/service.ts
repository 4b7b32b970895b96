import type { Caller } from "../../../api/caller.ts";
import type { ServerContext } from "../../../context.ts";
import type { ChangeResult } from "../events/schemas.ts";
import type { NewMessage } from "./schemas.ts";

import { ApiError } from "../../../api/api-error.ts";
import { prepareAttachments } from "../attachments/service.ts";
import { readCiphertextVersion } from "../e2e/content.ts";
import { publishEvent } from "../events/publish-event.ts";
import { createMessageWriter } from "./message-writer.ts";

const INITIAL_MESSAGE_STATE = {
    reactions: {},
    replyCount: 0,
    replierIds: [],
    lastReplyAt: null,
    isPinned: false,
    deleted: false,
    editedAt: null,
};

type MessageSender = (caller: Caller, message: NewMessage) => Promise<ChangeResult>;

/** The statement behind `writeMessage` checks the session and the membership. */
export function createMessageSender(context: ServerContext): MessageSender {
    const { clock, keyRing, pool, realtime } = context;
    const writeMessage = createMessageWriter(pool);

    return async (caller, { attachments = [], body, encryptedFiles = [], ...fields }) => {
        const { orgId, sessionId, userId } = caller;
        const cipher = await keyRing.getRecordCipher(orgId);
        const encryptedBody =
            body === undefined ? null : cipher.encryptText(fields.id, body).toString("base64");
        const createdAt = clock.now().toISOString();
        const result = await writeMessage({
            ...fields,
            ...readCiphertextVersion(fields.ciphertext),
            ...(await prepareAttachments(context, caller, cipher, {
                attachments,
                encryptedFiles,
                id: fields.id,
            })),
            createdAt,
            encryptedBody,
            sessionId,
        });
        if (result.outcome === "duplicate") {
            return { sequenceNumber: result.sequenceNumber };
        }
        if (result.outcome !== "inserted") {
            throw new ApiError(result.outcome, `Message id ${fields.id} was refused`);
        }

        const { sequenceNumber, timelineIndex } = result;
        publishEvent(realtime, {
            type: "message.created",
            channelId: fields.channelId,
            sequenceNumber,
            actorId: userId,
            message: {
                ...INITIAL_MESSAGE_STATE,
                ...fields,
                attachments,
                body: body ?? null,
                createdAt,
                senderId: userId,
                sequenceNumber,
                timelineIndex,
                version: sequenceNumber,
            },
        });
        return { sequenceNumber };
    };
}
