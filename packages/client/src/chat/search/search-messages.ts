import type { MessagePage, SearchMessagesParams } from "../../api";
import type { SessionContext } from "../../session";

import { z } from "zod";

import { isTransientError } from "../../api";
import { searchDecryptedMessages } from "../e2e/decrypted-messages";
import { isEncryptedChannel } from "../storage/channels";

const EMPTY_PAGE: MessagePage = { items: [], nextCursor: null };

/** Earlier pages hold the device's first `offset` results. */
const cursorSchema = z.object({ serverCursor: z.string().optional(), offset: z.int().default(0) });

export interface MessageSearch extends SearchMessagesParams {
    /** Without it, `query` stays on the device, and only E2E channels are searched. */
    includesServer: boolean;
}

/** Merges the server's results with this device's results from E2E channels, newest first. */
export async function searchMessages(
    { api, database }: SessionContext,
    { cursor = "{}", includesServer, ...search }: MessageSearch,
): Promise<MessagePage> {
    const { offset, serverCursor } = cursorSchema.parse(JSON.parse(cursor));
    const deviceResults = (await searchDecryptedMessages(database, search)).slice(offset);
    const isEncrypted = search.channelId && (await isEncryptedChannel(database, search.channelId));
    if (isEncrypted || !includesServer) {
        return { items: deviceResults, nextCursor: null };
    }

    const request = api.searchMessages({ ...search, cursor: serverCursor });
    const { data: page } = await request.catch((error: unknown) => {
        // The device's results do not need the server.
        if (serverCursor || deviceResults.length === 0 || !isTransientError(error)) throw error;
        return { data: EMPTY_PAGE };
    });
    const oldestItem = page.items.at(-1);
    const mergedResults = deviceResults.filter(
        ({ createdAt }) => !page.nextCursor || (oldestItem && createdAt >= oldestItem.createdAt),
    );
    const nextPosition = { serverCursor: page.nextCursor, offset: offset + mergedResults.length };
    return {
        items: [...page.items, ...mergedResults].sort(
            (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
        ),
        nextCursor: page.nextCursor && JSON.stringify(nextPosition),
    };
}
