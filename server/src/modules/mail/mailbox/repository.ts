import type { Database, Transaction } from "../../../database/database.ts";
import type { MailContent, MailHeader } from "../content/mail-content.ts";
import type { MailFolder, MailSummary } from "../schemas.ts";
import type { Mailbox } from "./mailbox.ts";

import { sql } from "kysely";

import { ApiError } from "../../../api/api-error.ts";
import { removeFileReferences, setFileReferences } from "../../files/index.ts";
import { indexRecords, removeRecords } from "../../search/index.ts";
import {
    bodySchema,
    headerSchema,
    listFileIds,
    PLACEHOLDER_CONTENT,
} from "../content/mail-content.ts";
import { MAX_SEARCHED_TEXT_LENGTH } from "../limits.ts";

export const SUMMARY_COLUMNS = ["id", "folder", "isRead", "receivedAt", "encryptedHeader"] as const;

interface SummaryRow {
    id: string;
    folder: MailFolder;
    isRead: boolean;
    receivedAt: Date;
    encryptedHeader: Buffer;
}

export interface NewMail {
    id: string;
    mailbox: Mailbox;
    folder: MailFolder;
    receivedAt: Date;
    content: MailContent;
}

/** Inserts the message or replaces the owner's draft. Returns false if `id` is otherwise in use. */
export async function saveMail(transaction: Transaction, mail: NewMail): Promise<boolean> {
    const { content, folder, id, receivedAt } = mail;
    const { cipher, orgId, ownerId } = mail.mailbox;
    const values = {
        folder,
        isRead: content.origin === "own",
        receivedAt,
        encryptedHeader: cipher.encryptText(
            `${id}:header`,
            JSON.stringify(headerSchema.parse(content)),
        ),
        encryptedText: cipher.encryptText(`${id}:text`, content.bodyText),
        encryptedBody: cipher.encryptText(`${id}:body`, JSON.stringify(bodySchema.parse(content))),
    };
    const savedRow = await transaction
        .insertInto("mailMessages")
        .values({ ...values, id, orgId, ownerId })
        .onConflict((conflict) =>
            conflict
                .column("id")
                .doUpdateSet((builder) => ({
                    folder,
                    receivedAt,
                    encryptedHeader: builder.ref("excluded.encryptedHeader"),
                    encryptedText: builder.ref("excluded.encryptedText"),
                    encryptedBody: builder.ref("excluded.encryptedBody"),
                }))
                .where("mailMessages.ownerId", "=", ownerId)
                .where("mailMessages.folder", "=", "drafts"),
        )
        .returning("id")
        .executeTakeFirst();
    if (savedRow === undefined) {
        return false;
    }
    await setFileReferences(transaction, { id, orgId, type: "mail" }, listFileIds(content));
    await indexRecords(transaction, { cipher, orgId, recordType: "mail" }, [
        { id, scopeIds: [ownerId], sortTime: receivedAt, text: getSearchText(content) },
    ]);
    return true;
}

export async function findMail(
    database: Database,
    mailbox: Mailbox,
    id: string,
): Promise<(MailContent & MailSummary) | undefined> {
    const row = await database
        .selectFrom("mailMessages")
        .selectAll()
        .where("id", "=", id)
        .where("ownerId", "=", mailbox.ownerId)
        .executeTakeFirst();
    if (row === undefined) {
        return undefined;
    }
    const body = mailbox.cipher.tryDecryptJson(`${id}:body`, row.encryptedBody, bodySchema);
    return {
        ...decryptSummary(mailbox, row),
        ...(body ?? bodySchema.parse(PLACEHOLDER_CONTENT)),
        bodyText: decryptBodyText(mailbox, row),
    };
}

/** Also releases the messages' files and search entries. */
export async function deleteMailRows(
    transaction: Transaction,
    orgId: string,
    ids: string[],
): Promise<void> {
    await transaction
        .deleteFrom("mailMessages")
        .where("id", "=", sql<string>`any(${ids})`)
        .execute();
    await removeFileReferences(transaction, "mail", ids);
    await removeRecords(transaction, { orgId, recordType: "mail" }, ids);
}

export function decryptSummary({ cipher }: Mailbox, row: SummaryRow): MailSummary {
    const header = cipher.tryDecryptJson(`${row.id}:header`, row.encryptedHeader, headerSchema);
    return {
        id: row.id,
        folder: row.folder,
        read: row.isRead,
        receivedAt: row.receivedAt.toISOString(),
        ...(header ?? headerSchema.parse(PLACEHOLDER_CONTENT)),
    };
}

export function decryptBodyText(
    { cipher }: Mailbox,
    row: { id: string; encryptedText: Buffer },
): string {
    return cipher.decryptDisplayText(`${row.id}:text`, row.encryptedText);
}

export function getSearchText(mail: MailHeader & { bodyText: string }): string {
    return [
        mail.subject,
        ...[mail.from, ...mail.to, ...mail.cc, ...mail.bcc].map(
            ({ email, name }) => `${name} ${email}`,
        ),
        ...mail.attachments.map((file) => file.name),
        mail.bodyText.slice(0, MAX_SEARCHED_TEXT_LENGTH),
    ].join(" ");
}

export function createNotFoundError(id: string): ApiError {
    return new ApiError("not_found", `No message of the caller has id ${id}`);
}
