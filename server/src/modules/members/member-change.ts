import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { AuditAction, AuditActor } from "../audit/index.ts";
import type { Member } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { announceDirectoryChange, getMember } from "./directory.ts";

interface MemberChange<Result> {
    action: AuditAction;
    apply: (transaction: Transaction) => Promise<Result>;
    isApplied: (member: Member) => boolean;
}

/** Applies, audits and announces a change. Returns null if the member is already in that state. */
export async function changeMember<Result>(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
    { action, apply, isApplied }: MemberChange<Result>,
): Promise<Result | null> {
    const result = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, actor.orgId);
        const member = await getMember(transaction, actor.orgId, userId);
        if (isApplied(member)) {
            return null;
        }
        if (member.status === "erased") {
            throw new ApiError("member_not_active", `Member ${userId} has status erased`);
        }
        const appliedResult = await apply(transaction);
        await appendAuditEntry(context, transaction, actor, {
            action,
            subjectId: userId,
            targetId: userId,
        });
        return appliedResult;
    });
    if (result !== null) {
        announceDirectoryChange(context, actor.orgId);
        context.realtime.invalidateResource(getUserRoom(userId), "account");
    }
    return result;
}
