import type { ServerContext } from "../../context.ts";
import type { RetentionRule } from "../../hooks/retention.ts";

import { countRows } from "../../database/count-rows.ts";
import { deleteSentMessages } from "./messages/bulk-change.ts";

/** Messages are indexed by sender and time, so both functions go through the org's members. */
export function createChatRetentionRules(context: ServerContext): RetentionRule[] {
    const { database } = context;
    const selectUserIds = (orgId: string) =>
        database.selectFrom("users").select("id").where("orgId", "=", orgId);
    return [
        {
            kind: "message",
            countExpired: ({ cutoff, orgId }) =>
                countRows(
                    database
                        .selectFrom("messages")
                        .where("senderId", "in", selectUserIds(orgId))
                        .where("createdAt", "<", cutoff)
                        .where("deleted", "=", false),
                ),
            async deleteExpired(expiry) {
                const users = await selectUserIds(expiry.orgId).execute();
                await deleteSentMessages(context, {
                    ...expiry,
                    senderIds: users.map(({ id }) => id),
                });
            },
        },
    ];
}
