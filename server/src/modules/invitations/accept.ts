import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";
import type { SessionTokens } from "../sessions/index.ts";
import type { Acceptance, InvitationPreview } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { hashToken } from "../../crypto/tokens.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { announceDirectoryChange } from "../members/index.ts";
import { assertPasswordsAllowed, lockOrgAccounts } from "../orgs/index.ts";
import { hashPassword } from "../passwords/index.ts";
import { startSession } from "../sessions/index.ts";

export async function previewInvitation(
    { clock, database }: ServerContext,
    token: string,
): Promise<InvitationPreview> {
    const { email, orgName, ssoEnabled } = await getPendingInvitation(database, token, clock.now());
    return { email, orgName, ssoEnabled };
}

export async function acceptInvitation(
    context: ServerContext,
    { displayName, password, token, ...device }: Acceptance,
    ipAddress: string | null,
): Promise<SessionTokens> {
    const { clock, database } = context;
    const { email, orgId } = await getPendingInvitation(database, token, clock.now());
    await assertPasswordsAllowed(database, email);
    const passwordHash = await hashPassword(password);

    const tokens = await database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        // A concurrent request can have used or withdrawn the invitation before the lock.
        const { userId } = await getPendingInvitation(transaction, token, clock.now());
        await transaction.deleteFrom("invitations").where("userId", "=", userId).execute();
        await transaction
            .updateTable("users")
            .set({ displayName, passwordHash, status: "active" })
            .where("id", "=", userId)
            .execute();
        const session = await startSession(context, transaction, { id: userId, orgId }, device);
        const actor = { ipAddress, orgId, userId };
        await appendAuditEntry(context, transaction, actor, {
            action: "member.join",
            targetId: userId,
        });
        await appendAuditEntry(context, transaction, actor, {
            action: "auth.sign_in",
            targetId: session.deviceId,
        });
        return session;
    });
    announceDirectoryChange(context, orgId);
    return tokens;
}

function getPendingInvitation(
    database: Database,
    token: string,
    now: Date,
): Promise<InvitationPreview & { orgId: string; userId: string }> {
    return database
        .selectFrom("invitations")
        .innerJoin("users", "users.id", "invitations.userId")
        .innerJoin("orgs", "orgs.id", "invitations.orgId")
        .select([
            "invitations.orgId",
            "invitations.userId",
            "users.email",
            "orgs.name as orgName",
            "orgs.ssoEnabled",
        ])
        .where("invitations.tokenHash", "=", hashToken(token))
        .where("invitations.expiresAt", ">", now)
        .where("users.status", "=", "invited")
        .executeTakeFirstOrThrow(
            () => new ApiError("invalid_invitation", "token is unknown, used or expired"),
        );
}
