import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { sql } from "kysely";

import { createJsonEntry } from "../../hooks/personal-data.ts";

const AUDIT_LOG_PATH = "account/audit-log.json";

export function createAuditDataHandler({ database }: ServerContext): PersonalDataHandler {
    function selectEntries(userId: string) {
        return database
            .selectFrom("auditEntries")
            .where((where) => where.or({ actorId: userId, subjectId: userId }));
    }

    return {
        tables: {
            auditEntries: {
                archivePath: AUDIT_LOG_PATH,
                keepReason: "Entries hold only ids, and the hash chain covers them.",
            },
            auditIpAddresses: { archivePath: AUDIT_LOG_PATH },
        },
        listArchiveEntries: ({ userId }) => [
            createJsonEntry(AUDIT_LOG_PATH, () =>
                selectEntries(userId)
                    .leftJoin("auditIpAddresses", (join) =>
                        join.onRef("entryId", "=", "id").on(hasOwnAddress(userId)),
                    )
                    .select(["at", "action", "actorId", "subjectId", "targetId", "ipAddress"])
                    .orderBy("sequenceNumber")
                    .execute(),
            ),
        ],
        eraseData: ({ userId }) =>
            database
                .deleteFrom("auditIpAddresses")
                .where(
                    "entryId",
                    "in",
                    selectEntries(userId).where(hasOwnAddress(userId)).select("id"),
                )
                .execute(),
    };
}

/** An entry's IP address is its actor's. A failed sign-in has no actor, and counts as its subject's. */
function hasOwnAddress(userId: string) {
    return sql<boolean>`coalesce(actor_id, subject_id) = ${userId}`;
}
