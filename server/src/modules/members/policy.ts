import type { Database, Transaction } from "../../database/database.ts";

import { ApiError } from "../../api/api-error.ts";

/** Throws `not_found` for an id outside the org, and `member_not_active` for an inactive member. */
export async function assertActiveMembers(
    database: Database,
    orgId: string,
    userIds: string[],
): Promise<void> {
    const members = await database
        .selectFrom("users")
        .select(["id", "status"])
        .where("orgId", "=", orgId)
        .where((where) => where("id", "=", where.fn.any(where.val(userIds))))
        .execute();
    const statusById = new Map(members.map((member) => [member.id, member.status]));
    for (const userId of userIds) {
        const status = statusById.get(userId);
        if (status === undefined) {
            throw new ApiError("not_found", `Member ${userId} was not found`);
        }
        if (status !== "active") {
            throw new ApiError("member_not_active", `Member ${userId} has status ${status}`);
        }
    }
}

/** `transaction` must hold `lockOrgAccounts`, or two admins can remove each other. */
export async function assertNotLastAdmin(
    transaction: Transaction,
    orgId: string,
    userId: string,
): Promise<void> {
    const admins = await transaction
        .selectFrom("users")
        .select("id")
        .where((where) => where.and({ orgId, role: "admin", status: "active" }))
        .limit(2)
        .execute();
    if (admins.length === 1 && admins[0]?.id === userId) {
        throw new ApiError("last_admin", `Member ${userId} is the only active admin`);
    }
}
