import type { ServerContext } from "../../context.ts";
import type { AuditActor } from "../audit/index.ts";
import type { PasswordReset, ResetCode } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { appendAuditEntry } from "../audit/index.ts";
import { assertActiveMembers } from "../members/index.ts";
import { notifyMember } from "../notifications/index.ts";
import { lockOrgAccounts } from "../orgs/index.ts";
import { hashPassword } from "./hashing.ts";
import { deleteResetCode, findCredentials, storePasswordHash } from "./repository.ts";
import { generateResetCode, hashResetCode } from "./reset-code.ts";
import { clearFailedAttempts, verifyThrottled } from "./throttling.ts";

const RESET_CODE_LIFETIME_MS = DAY_MS;

/** Replaces the member's earlier code. Their password works until the code is used. */
export async function issueResetCode(
    context: ServerContext,
    actor: AuditActor,
    userId: string,
): Promise<ResetCode> {
    const { orgId } = actor;
    const code = generateResetCode();
    const expiresAt = addMilliseconds(context.clock.now(), RESET_CODE_LIFETIME_MS);
    await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        await assertActiveMembers(transaction, orgId, [userId]);
        await deleteResetCode(transaction, userId);
        await transaction
            .insertInto("passwordResetCodes")
            .values({ codeHash: hashResetCode(code), expiresAt, orgId, userId })
            .execute();
        await appendAuditEntry(context, transaction, actor, {
            action: "password.issue_code",
            subjectId: userId,
            targetId: userId,
        });
    });
    return { code, expiresAt: expiresAt.toISOString() };
}

/**
 * The member's devices stay signed in and show a notice, so that an admin cannot use a code to take
 * over an account unnoticed.
 */
export async function resetPassword(
    context: ServerContext,
    reset: PasswordReset,
    ipAddress: string | null,
): Promise<void> {
    const { email } = reset;
    const isRedeemed = await verifyThrottled(
        context,
        { email, ipAddress, kind: "reset-code" },
        () => redeemResetCode(context, reset, ipAddress),
    );
    if (!isRedeemed) {
        throw new ApiError("invalid_reset_code", "code is unknown, used or expired");
    }
    await clearFailedAttempts(context, { email, ipAddress, kind: "password" });
}

export async function acknowledgePasswordReset(
    { database }: ServerContext,
    deviceId: string,
): Promise<void> {
    await database
        .updateTable("devices")
        .set({ passwordResetAt: null })
        .where("id", "=", deviceId)
        .execute();
}

async function redeemResetCode(
    context: ServerContext,
    { code, email, newPassword }: PasswordReset,
    ipAddress: string | null,
): Promise<boolean> {
    const passwordHash = await hashPassword(newPassword);
    const member = await findCredentials(context.database, email);
    if (member === undefined) {
        return false;
    }
    const { id: userId, orgId } = member;
    const now = context.clock.now();
    const isRedeemed = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        const storedCode = await transaction
            .selectFrom("passwordResetCodes")
            .select("userId")
            .where("userId", "=", userId)
            .where("codeHash", "=", hashResetCode(code))
            .where("expiresAt", ">", now)
            .executeTakeFirst();
        if (storedCode === undefined) {
            return false;
        }
        await storePasswordHash(transaction, userId, passwordHash);
        await transaction
            .updateTable("devices")
            .set({ passwordResetAt: now })
            .where("userId", "=", userId)
            .execute();
        const actor = { ipAddress, orgId, userId };
        await appendAuditEntry(context, transaction, actor, {
            action: "password.reset",
            targetId: userId,
        });
        return true;
    });
    if (isRedeemed) {
        context.realtime.invalidateResource(getUserRoom(userId), "account");
        notifyMember(context, userId, { actorId: null, kind: "password_reset", targetId: userId });
    }
    return isRedeemed;
}
