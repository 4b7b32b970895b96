import type { Caller } from "../../../api/caller.ts";
import type { Page } from "../../../api/pagination.ts";
import type { ServerContext } from "../../../context.ts";
import type { SearchQuery } from "../../search/index.ts";
import type { MailboxState, MailMessage, MailQuery, MailSummary } from "../schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { createPage, parseCursor } from "../../../api/pagination.ts";
import { idSchema, timestampSchema } from "../../../api/schemas.ts";
import { createRecordLister, searchRecords } from "../../search/index.ts";
import { hasRemoteImages } from "../content/html.ts";
import { listInvitations } from "../itip/invitations.ts";
import { MAX_UNREAD_COUNT } from "../limits.ts";
import { messageSchema, summarySchema } from "../schemas.ts";
import { openMailbox } from "./mailbox.ts";
import {
    createNotFoundError,
    decryptBodyText,
    decryptSummary,
    findMail,
    getSearchText,
    SUMMARY_COLUMNS,
} from "./repository.ts";

const cursorSchema = z.tuple([timestampSchema, idSchema]);

export async function listMail(
    context: ServerContext,
    caller: Caller,
    { cursor, folder, limit }: MailQuery,
): Promise<Page<MailSummary>> {
    const mailbox = await openMailbox(context, caller);
    let query = context.database
        .selectFrom("mailMessages")
        .select(SUMMARY_COLUMNS)
        .where("ownerId", "=", mailbox.ownerId)
        .where("folder", "=", folder)
        .orderBy("receivedAt", "desc")
        .orderBy("id", "desc")
        .limit(limit + 1);
    const before = parseCursor(cursorSchema, cursor);
    if (before) {
        const [receivedAt, id] = before;
        query = query.where(sql<boolean>`(received_at, id) < (${new Date(receivedAt)}, ${id})`);
    }
    const summaries = (await query.execute()).map((row) => decryptSummary(mailbox, row));
    return createPage(summaries, limit, ({ id, receivedAt }) => [receivedAt, id]);
}

export async function searchMail(
    context: ServerContext,
    caller: Caller,
    query: SearchQuery,
): Promise<Page<MailSummary>> {
    const { database } = context;
    const mailbox = await openMailbox(context, caller);
    const index = { ...mailbox, recordType: "mail" } as const;
    const page = await searchRecords<MailSummary & { bodyText: string }>(query, {
        listCandidates: createRecordLister(database, index, [mailbox.ownerId]),
        async loadItems(ids) {
            const rows = await database
                .selectFrom("mailMessages")
                .select([...SUMMARY_COLUMNS, "encryptedText"])
                .where("id", "=", sql<string>`any(${ids})`)
                .execute();
            return rows.map((row) => ({
                ...decryptSummary(mailbox, row),
                bodyText: decryptBodyText(mailbox, row),
            }));
        },
        getText: getSearchText,
    });
    return { ...page, items: page.items.map((item) => summarySchema.parse(item)) };
}

export async function getMail(
    context: ServerContext,
    caller: Caller,
    id: string,
): Promise<MailMessage> {
    const mailbox = await openMailbox(context, caller);
    const mail = await findMail(context.database, mailbox, id);
    if (mail === undefined) {
        throw createNotFoundError(id);
    }
    return messageSchema.parse({
        ...mail,
        hasRemoteImages: hasRemoteImages(mail.bodyHtml),
        invitations: await listInvitations(context.database, mailbox, mail.events),
    });
}

export async function getMailboxState(
    context: ServerContext,
    caller: Pick<Caller, "orgId" | "userId">,
): Promise<MailboxState> {
    const { cipher, ownerId } = await openMailbox(context, caller);
    const { rows: unreadCounts } = await sql<MailboxState["unreadCounts"][number]>`
        SELECT folders.folder, (
            SELECT count(*) FROM (
                SELECT FROM mail_messages
                WHERE owner_id = ${ownerId} AND folder = folders.folder AND NOT is_read
                ORDER BY received_at LIMIT ${MAX_UNREAD_COUNT}
            ) AS unread
        ) AS count
        FROM unnest(enum_range(NULL::mail_folder)) AS folders (folder)
    `.execute(context.database);
    const row = await context.database
        .selectFrom("mailSignatures")
        .select("encryptedText")
        .where("ownerId", "=", ownerId)
        .executeTakeFirst();
    const signature = row
        ? cipher.decryptDisplayText(`${ownerId}:signature`, row.encryptedText)
        : "";
    return { signature, unreadCounts };
}
