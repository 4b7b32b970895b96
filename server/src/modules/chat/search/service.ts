import type { Caller } from "../../../api/caller.ts";
import type { Page } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { Transaction } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { SearchQuery } from "../../search/index.ts";
import type { MessageText } from "../messages/repository.ts";
import type { Message } from "../messages/schemas.ts";

import {
    createMessageLister,
    removeMessageEntries,
    saveMessageEntries,
    searchRecords,
} from "../../search/index.ts";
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
    const channelIds = channelId
        ? [(await authorizeChannelAccess(database, caller, channelId)).id]
        : await listChannelIds(database, caller.userId);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    return searchRecords(query, {
        listCandidates: createMessageLister(database, cipher, channelIds),
        loadItems: async (ids) =>
            presentMessages(database, cipher, await listMessageRows(database, ids)),
        getText: (message) => getSearchText(message),
    });
}

/** Makes the index entries of `messages` match their current text. */
export async function indexMessages(
    transaction: Transaction,
    org: { cipher: RecordCipher; orgId: string },
    messages: MessageText[],
): Promise<void> {
    const entries = messages
        .filter((message) => message.encryptedBody !== null)
        .map((message) => ({
            channelId: message.channelId,
            createdAt: message.createdAt,
            id: message.id,
            text: getSearchText({
                attachments: decryptAttachments(org.cipher, message),
                body: decryptBody(org.cipher, message),
            }),
        }));
    await saveMessageEntries(transaction, org, entries);
    const blankMessages = messages.filter((message) => message.encryptedBody === null);
    if (blankMessages.length > 0) {
        await removeMessageEntries(transaction, blankMessages);
    }
}

function getSearchText({ attachments, body }: Pick<Message, "attachments" | "body">): string {
    return [body?.replace(MENTION_PATTERN, " "), ...attachments.map(({ name }) => name)].join(" ");
}
