import type { Page } from "../../api/pagination.ts";
import type { ServerContext } from "../../context.ts";
import type { Database, Transaction } from "../../database/database.ts";
import type { DirectoryQuery, Member } from "./schemas.ts";

import { sql } from "kysely";
import { z } from "zod";

import { ApiError } from "../../api/api-error.ts";
import { createPage, parseCursor } from "../../api/pagination.ts";
import { getOrgRoom } from "../../realtime/rooms.ts";
import { MAX_DISPLAY_NAME_LENGTH } from "./schemas.ts";

const MEMBER_COLUMNS = [
    "id",
    "email",
    "displayName",
    "role",
    "status",
    "photoFileId",
    "photoSizeBytes",
    "directoryVersion",
] as const;

/** The expression of the trigram index. */
const SEARCH_TEXT = sql`display_name || ' ' || email`;

/** Lists members in the order of their last change, so a change during paging is not skipped. */
export async function listMembers(
    database: Database,
    orgId: string,
    { afterVersion, cursor, limit, search = "" }: DirectoryQuery,
): Promise<Page<Member>> {
    const members = await database
        .selectFrom("users")
        .select(MEMBER_COLUMNS)
        .where("orgId", "=", orgId)
        .where("directoryVersion", ">", parseCursor(z.int32(), cursor) ?? afterVersion)
        .$if(search !== "", (query) =>
            query
                .where(sql<boolean>`get_trigrams(${SEARCH_TEXT}) @> get_trigrams(${search})`)
                .where(sql<boolean>`strpos(lower(${SEARCH_TEXT}), lower(${search})) > 0`),
        )
        .orderBy("directoryVersion")
        .limit(limit + 1)
        .execute();
    return createPage(members, limit, (member) => member.directoryVersion);
}

export function getMember(database: Database, orgId: string, userId: string): Promise<Member> {
    return database
        .selectFrom("users")
        .select(MEMBER_COLUMNS)
        .where("orgId", "=", orgId)
        .where("id", "=", userId)
        .executeTakeFirstOrThrow(() => new ApiError("not_found", `Member ${userId} was not found`));
}

export function findMemberByEmail(database: Database, email: string): Promise<Member | undefined> {
    return database
        .selectFrom("users")
        .select(MEMBER_COLUMNS)
        .where("email", "=", email)
        .executeTakeFirst();
}

export function updateMember(
    transaction: Transaction,
    userId: string,
    values: Partial<
        Pick<Member, "displayName" | "photoFileId" | "photoSizeBytes" | "role" | "status">
    >,
): Promise<Member> {
    return transaction
        .updateTable("users")
        .set(values)
        .where("id", "=", userId)
        .returning(MEMBER_COLUMNS)
        .executeTakeFirstOrThrow();
}

export function getDefaultDisplayName(email: string): string {
    return email.slice(0, Math.min(email.lastIndexOf("@"), MAX_DISPLAY_NAME_LENGTH));
}

/** Makes the org's connected devices fetch the changed members. Call it after the commit. */
export function announceDirectoryChange({ realtime }: ServerContext, orgId: string): void {
    realtime.invalidateResource(getOrgRoom(orgId), "members");
}
