import type { Caller } from "../../../api/caller.ts";
import type { Page } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { SearchQuery } from "../../search/index.ts";
import type { MessageRow } from "../messages/repository.ts";
import type { Message } from "../messages/schemas.ts";

import { indexRecords, removeRecords, searchRecords } from "../../search/index.ts";
import { decryptAttachments } from "../attachments/service.ts";
import { authorizeChannelAccess } from "../channels/policy.ts";
import { listChannelIds } from "../members/repository.ts";
import { decryptBody, presentMessages } from "../messages/presenter.ts";
import { listMessageRows } from "../messages/repository.ts";

const MENTION_PATTERN = /<@[\da-f-]{36}>/g;

export async function searchMessages(
    { database, keyRing }: ServerContext,
    caller: Caller,
    { channelId, ...query }: SearchQuery & { channelId?: string },
): Promise<Page<Message>> {
    const scopeIds = channelId
        ? [(await authorizeChannelAccess(database, caller, channelId)).id]
        : await listChannelIds(database, caller.userId);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const index = { cipher, orgId: caller.orgId, recordType: "message" } as const;
    return searchRecords(database, index, {
        ...query,
        scopeIds,
        loadItems: async (ids) =>
            presentMessages(database, cipher, await listMessageRows(database, ids)),
        getText: (message) => getSearchText(message),
    });
}

/** Makes the index entries of `messages` match their current text. */
export async function indexMessages(
    transaction: Transaction,
    org: { cipher: RecordCipher; orgId: string },
    messages: MessageRow[],
): Promise<void> {
    const index = { ...org, recordType: "message" } as const;
    const records = messages
        .filter((message) => message.encryptedBody !== null)
        .map((message) => ({
            id: message.id,
            scopeId: message.channelId,
            sortTime: message.createdAt,
            text: getSearchText({
                attachments: decryptAttachments(org.cipher, message),
                body: decryptBody(org.cipher, message),
            }),
        }));
    const blankIds = messages
        .filter((message) => message.encryptedBody === null)
        .map(({ id }) => id);
    await indexRecords(transaction, index, records);
    if (blankIds.length > 0) {
        await removeRecords(transaction, index, blankIds);
    }
}

function getSearchText({ attachments, body }: Pick<Message, "attachments" | "body">): string {
    return [body?.replace(MENTION_PATTERN, " "), ...attachments.map(({ name }) => name)].join(" ");
}
