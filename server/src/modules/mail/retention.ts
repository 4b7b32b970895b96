import type { ServerContext } from "../../context.ts";
import type { RetentionRule } from "../../hooks/retention.ts";

import { sql } from "kysely";

import { countRows } from "../../database/count-rows.ts";
import { deleteExpiredReceivedEvents } from "./itip/received-event.ts";
import { deleteMatchingMail } from "./mailbox/bulk-deletion.ts";

export function createMailRetentionRules(context: ServerContext): RetentionRule[] {
    const mailRule = createRule(context, "mail", "receivedAt");
    return [
        {
            ...mailRule,
            async deleteExpired(expiry) {
                await mailRule.deleteExpired(expiry);
                await deleteExpiredReceivedEvents(context.database, expiry);
            },
        },
        createRule(context, "trash", "trashedAt"),
    ];
}

function createRule(
    context: ServerContext,
    kind: RetentionRule["kind"],
    timeColumn: "receivedAt" | "trashedAt",
): RetentionRule {
    const matchExpiredMail = (cutoff: Date) => sql<boolean>`${sql.ref(timeColumn)} < ${cutoff}`;
    return {
        kind,
        countExpired: ({ cutoff, orgId }) =>
            countRows(
                context.database
                    .selectFrom("mailMessages")
                    .where("orgId", "=", orgId)
                    .where(matchExpiredMail(cutoff)),
            ),
        deleteExpired: ({ cutoff, orgId }) =>
            deleteMatchingMail(context, orgId, matchExpiredMail(cutoff)),
    };
}
