import type { ServerContext } from "../../context.ts";
import type { AuditActor } from "../audit/index.ts";
import type { Member } from "./schemas.ts";

import { announceRevocation, revokeDevices } from "../devices/index.ts";
import { updateMember } from "./directory.ts";
import { changeMember } from "./member-change.ts";
import { assertNotLastAdmin } from "./policy.ts";

export async function changeMemberRole(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
    role: Member["role"],
): Promise<void> {
    await changeMember(context, actor, userId, {
        action: role === "admin" ? "member.promote" : "member.demote",
        isApplied: (member) => member.role === role,
        async apply(transaction) {
            await assertNotLastAdmin(transaction, actor.orgId, userId);
            return updateMember(transaction, userId, { role });
        },
    });
}

/** Also revokes every device, so that a reactivation restores no earlier session. */
export async function deactivateMember(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
): Promise<void> {
    const { orgId } = actor;
    const revocation = await changeMember(context, actor, userId, {
        action: "member.deactivate",
        isApplied: (member) => member.status === "deactivated",
        async apply(transaction) {
            await assertNotLastAdmin(transaction, orgId, userId);
            await updateMember(transaction, userId, { status: "deactivated" });
            return revokeDevices(context, transaction, { orgId, reason: "deactivated", userId });
        },
    });
    if (revocation !== null) {
        await announceRevocation(context, revocation);
    }
}

/** A member who never accepted their invitation returns to the status `invited`. */
export async function reactivateMember(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
): Promise<void> {
    await changeMember(context, actor, userId, {
        action: "member.reactivate",
        isApplied: (member) => member.status !== "deactivated",
        async apply(transaction) {
            const invitation = await transaction
                .selectFrom("invitations")
                .select("userId")
                .where("userId", "=", userId)
                .executeTakeFirst();
            return updateMember(transaction, userId, { status: invitation ? "invited" : "active" });
        },
    });
}
