import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../database/database.ts";
import type { RecordCipher } from "../../keys/index.ts";
import type { MailAddress } from "../schemas.ts";

import { sql } from "kysely";

import { getUserRoom } from "../../../realtime/rooms.ts";

/** One member's mail. Every query is restricted to one, which is the module's access policy. */
export interface Mailbox {
    cipher: RecordCipher;
    orgId: string;
    ownerId: string;
}

export interface Recipient {
    email: string;
    orgId: string;
    userId: string;
}

export async function openMailbox(
    { keyRing }: ServerContext,
    { orgId, userId }: { orgId: string; userId: string },
): Promise<Mailbox> {
    return { cipher: await keyRing.getRecordCipher(orgId), orgId, ownerId: userId };
}

/** Returns the active and invited members of any org that have one of `emails`. */
export function findRecipients(database: Database, emails: string[]): Promise<Recipient[]> {
    return database
        .selectFrom("users")
        .select(["email", "orgId", "id as userId"])
        .where("email", "=", sql<string>`any(${emails.map((email) => email.toLowerCase())})`)
        .where("status", "in", ["active", "invited"])
        .orderBy("id")
        .execute();
}

export function getOwnerAddress(database: Database, { ownerId }: Mailbox): Promise<MailAddress> {
    return database
        .selectFrom("users")
        .select(["displayName as name", "email"])
        .where("id", "=", ownerId)
        .executeTakeFirstOrThrow();
}

export function announceMailboxChange({ realtime }: ServerContext, ownerId: string): void {
    realtime.invalidateResource(getUserRoom(ownerId), "mail");
}
