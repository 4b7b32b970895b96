import type { Caller } from "../../../api/caller.ts";
import type { Page, PageQuery } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { HistoryQuery, Message } from "./schemas.ts";

import assert from "node:assert";

import { z } from "zod";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { authorizeChannelAccess } from "../channels/policy.ts";
import { authorizeMessageAccess } from "./policy.ts";
import { presentMessages } from "./presenter.ts";
import { listPinnedRows, listTimelineRows } from "./repository.ts";

export async function getMessage(
    { database, keyRing }: ServerContext,
    caller: Caller,
    messageId: string,
): Promise<Message> {
    const row = await authorizeMessageAccess(database, caller, messageId);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const [message] = await presentMessages(database, cipher, [row]);
    assert(message, `messageId ${messageId} was not presented`);
    return message;
}

export async function listMessages(
    { database, keyRing }: ServerContext,
    caller: Caller,
    channelId: string,
    { before, cursor, limit, parentId }: HistoryQuery,
): Promise<Page<Message>> {
    await authorizeChannelAccess(database, caller, channelId);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const rows = await listTimelineRows(database, {
        before: parseCursor(z.int32(), cursor) ?? before ?? null,
        channelId,
        limit: limit + 1,
        parentId: parentId ?? null,
    });
    const messages = await presentMessages(database, cipher, rows);
    return createPage(messages, limit, (message) => message.timelineIndex);
}

export async function listPinnedMessages(
    { database, keyRing }: ServerContext,
    caller: Caller,
    channelId: string,
    { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
    await authorizeChannelAccess(database, caller, channelId);
    const cipher = await keyRing.getRecordCipher(caller.orgId);
    const before = parseCursor(z.int32(), cursor);
    const rows = await listPinnedRows(database, { before, channelId, limit: limit + 1 });
    const messages = await presentMessages(database, cipher, rows);
    return createPage(messages, limit, (message) => message.sequenceNumber);
}
