import type { ServerContext } from "../../src/context.ts";
import type { MessageRow } from "../../src/modules/chat/messages/repository.ts";

import { text } from "node:stream/consumers";

import { Router } from "express";

import { presentMessages } from "../../src/modules/chat/messages/presenter.ts";
import { openFile } from "../../src/modules/files/index.ts";

export function createChatControls(context: ServerContext): Router {
    return Router().get("/orgs/:orgId/messages", async (request, response) => {
        const rows = await context.database
            .selectFrom("messages")
            .selectAll()
            .where("orgId", "=", request.params.orgId)
            .orderBy("createdAt")
            .execute();
        const storedMessages = rows.map(async (row) => ({
            ciphertext: row.ciphertext?.toString("base64") ?? null,
            encryptedBody: row.encryptedBody?.toString("base64") ?? null,
            revealedText: await revealMessage(context, row),
        }));
        response.json(await Promise.all(storedMessages));
    });
}

/** Removes every layer of encryption that MASTER_KEY can remove. */
async function revealMessage(context: ServerContext, row: MessageRow): Promise<string> {
    const { database, keyRing } = context;
    const messages = await presentMessages(database, await keyRing.getRecordCipher(row.orgId), [
        row,
    ]);
    const events = await database
        .selectFrom("channelEvents")
        .select("mlsMessage")
        .where("messageId", "=", row.id)
        .execute();
    const references = await database
        .selectFrom("fileReferences")
        .select("fileId")
        .where("referrerId", "=", row.id)
        .execute();
    const fileContents = await Promise.all(
        references.map(async ({ fileId }) => text(await openFile(context, row.orgId, fileId))),
    );
    const mlsMessages = [row.ciphertext, ...events.map((event) => event.mlsMessage)];
    return [JSON.stringify(messages), ...mlsMessages, ...fileContents].join("\n");
}
