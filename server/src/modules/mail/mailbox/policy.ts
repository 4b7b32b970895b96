import type { Caller } from "../../../api/caller.ts";
import type { Database } from "../../../database/database.ts";

import { sql } from "kysely";

/** Returns one of `ids` that is in the mailbox of `caller`. The role admin grants no access. */
export async function findOwnMailId(
    database: Database,
    caller: Pick<Caller, "userId">,
    ids: string[],
): Promise<string | undefined> {
    const row = await database
        .selectFrom("mailMessages")
        .select("id")
        .where("id", "=", sql<string>`any(${ids})`)
        .where("ownerId", "=", caller.userId)
        .limit(1)
        .executeTakeFirst();
    return row?.id;
}
