import type { Caller } from "../../../api/caller.ts";
import type { Language } from "../../../api/schemas.ts";
import type { ServerContext } from "../../../context.ts";
import type { MailChange, MailFolder } from "../schemas.ts";

import { claimOperation } from "../../operations/index.ts";
import { announceMailboxChange, openMailbox } from "./mailbox.ts";
import { createNotFoundError, deleteMailRows } from "./repository.ts";

export async function updateMail(
    context: ServerContext,
    caller: Caller,
    id: string,
    { folder, operationId, read }: MailChange,
): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        if (await claimOperation(transaction, caller, operationId)) {
            await transaction
                .updateTable("mailMessages")
                .set((builder) => ({
                    folder: folder ?? builder.ref("folder"),
                    isRead: read ?? builder.ref("isRead"),
                    ...(folder && { trashedAt: folder === "trash" ? context.clock.now() : null }),
                }))
                .where("id", "=", id)
                .where("ownerId", "=", caller.userId)
                .where("folder", "<>", "drafts")
                .returning("id")
                .executeTakeFirstOrThrow(() => createNotFoundError(id));
        }
    });
    announceMailboxChange(context, caller.userId);
}

export async function deleteMail(
    context: ServerContext,
    caller: Caller,
    id: string,
): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        // A draft that another device has sent meanwhile must stay in Sent.
        await transaction
            .selectFrom("mailMessages")
            .select("id")
            .where("id", "=", id)
            .where("ownerId", "=", caller.userId)
            .where("folder", "in", ["drafts", "junk", "trash"])
            .forUpdate()
            .executeTakeFirstOrThrow(() => createNotFoundError(id));
        await deleteMailRows(transaction, caller.orgId, [id]);
    });
    announceMailboxChange(context, caller.userId);
}

export async function emptyFolder(
    context: ServerContext,
    { orgId, userId }: Caller,
    folder: MailFolder,
): Promise<void> {
    await context.database.transaction().execute(async (transaction) => {
        const rows = await transaction
            .selectFrom("mailMessages")
            .select("id")
            .where("ownerId", "=", userId)
            .where("folder", "=", folder)
            .forUpdate()
            .execute();
        await deleteMailRows(
            transaction,
            orgId,
            rows.map((row) => row.id),
        );
    });
    announceMailboxChange(context, userId);
}

export async function setSignature(
    context: ServerContext,
    caller: Caller,
    signature: string,
): Promise<void> {
    const { cipher, orgId, ownerId } = await openMailbox(context, caller);
    const encryptedText = cipher.encryptText(`${ownerId}:signature`, signature);
    await context.database
        .insertInto("mailSignatures")
        .values({ encryptedText, orgId, ownerId })
        .onConflict((conflict) => conflict.column("ownerId").doUpdateSet({ encryptedText }))
        .execute();
    announceMailboxChange(context, ownerId);
}

export async function setLanguage(
    { database }: ServerContext,
    { userId }: Caller,
    language: Language,
): Promise<void> {
    await database
        .updateTable("users")
        .set({ language })
        .where("id", "=", userId)
        .where("language", "<>", language)
        .execute();
}
