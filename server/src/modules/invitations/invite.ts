import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { UserRole } from "../../database/schema.generated.ts";
import type { AuditActor } from "../audit/index.ts";
import type { Invitation, InvitationBatch, InvitationRequest, SkipReason } from "./schemas.ts";

import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { generateToken, hashToken } from "../../crypto/tokens.ts";
import { createAppLink } from "../../http/app-link.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { announceDirectoryChange, getDefaultDisplayName } from "../members/index.ts";
import { getEmailDomain, getOrg, lockOrgAccounts } from "../orgs/index.ts";

export const INVITATION_PAGE_PATH = "/invite";
const INVITATION_LIFETIME_MS = 7 * DAY_MS;

/** Inviting an address again replaces its earlier link. */
export async function inviteMembers(
    context: ServerContext,
    actor: AuditActor,
    { emails, role }: InvitationRequest,
): Promise<InvitationBatch> {
    const { domain, id: orgId } = await getOrg(context.database, actor.orgId);
    const batch: InvitationBatch = { invitations: [], skipped: [] };
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        for (const email of new Set(emails)) {
            const reason = await findSkipReason(transaction, domain, email);
            if (reason === null) {
                batch.invitations.push(
                    await createInvitation(context, transaction, { email, orgId, role }),
                );
            } else {
                batch.skipped.push({ email, reason });
            }
        }
        for (const { userId } of batch.invitations) {
            await appendAuditEntry(context, transaction, actor, {
                action: "member.invite",
                subjectId: userId,
                targetId: userId,
            });
        }
    });
    announceDirectoryChange(context, orgId);
    return batch;
}

async function findSkipReason(
    transaction: Transaction,
    orgDomain: string,
    email: string,
): Promise<SkipReason | null> {
    // Sign-in finds the org by the address's domain.
    if (getEmailDomain(email) !== orgDomain) {
        return "other_domain";
    }
    const member = await transaction
        .selectFrom("users")
        .select("status")
        .where("email", "=", email)
        .executeTakeFirst();
    if (member === undefined || member.status === "invited") {
        return null;
    }
    return member.status === "active" ? "already_member" : "deactivated";
}

async function createInvitation(
    { clock, config }: ServerContext,
    transaction: Transaction,
    { email, orgId, role }: { email: string; orgId: string; role: UserRole },
): Promise<Invitation> {
    const displayName = getDefaultDisplayName(email);
    const { id: userId } = await transaction
        .insertInto("users")
        .values({ displayName, email, orgId, role, status: "invited" })
        .onConflict((conflict) => conflict.column("email").doUpdateSet({ role }))
        .returning("id")
        .executeTakeFirstOrThrow();

    const token = generateToken();
    const values = {
        expiresAt: addMilliseconds(clock.now(), INVITATION_LIFETIME_MS),
        tokenHash: hashToken(token),
    };
    await transaction
        .insertInto("invitations")
        .values({ ...values, orgId, userId })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet(values))
        .execute();
    return {
        email,
        expiresAt: values.expiresAt.toISOString(),
        link: createAppLink(config, INVITATION_PAGE_PATH, token),
        userId,
    };
}
