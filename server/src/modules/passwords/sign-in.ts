import type { ServerContext } from "../../context.ts";
import type { SessionTokens } from "../sessions/index.ts";
import type { SignInInput } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import {
    appendAuditEntry,
    appendFailedSignIn,
    recordThrottledSignIn,
    recordUnidentifiedSignIn,
} from "../audit/index.ts";
import {
    assertPasswordsAllowed,
    findOrgByDomain,
    getEmailDomain,
    lockOrgAccounts,
} from "../orgs/index.ts";
import { startSession } from "../sessions/index.ts";
import { verifyPassword } from "./hashing.ts";
import { findCredentials } from "./repository.ts";
import { verifyThrottled } from "./throttling.ts";

export async function signInWithPassword(
    context: ServerContext,
    { email, password, ...device }: SignInInput,
    ipAddress: string | null,
): Promise<SessionTokens> {
    await assertPasswordsAllowed(context.database, email);
    const member = await findCredentials(context.database, email);
    const isValid = await verifyThrottled(context, { email, ipAddress, kind: "password" }, () =>
        verifyPassword(member?.passwordHash ?? null, password),
    ).catch(async (error: unknown) => {
        if (member && error instanceof ApiError && error.code === "rate_limited") {
            await recordThrottledSignIn(context, { ipAddress, orgId: member.orgId }, member.id);
        }
        throw error;
    });
    if (member === undefined) {
        const org = await findOrgByDomain(context.database, getEmailDomain(email));
        if (org) {
            await recordUnidentifiedSignIn(context, { ipAddress, orgId: org.id });
        }
        throw createCredentialsError();
    }

    const { id: userId, orgId } = member;
    // A refusal is returned, not thrown, so that its audit entry commits.
    const result = await context.database.transaction().execute(async (transaction) => {
        await lockOrgAccounts(transaction, orgId);
        // The password can change while its hash is being verified.
        const currentCredentials = await findCredentials(transaction, email);
        const isVerified = isValid && currentCredentials?.passwordHash === member.passwordHash;
        if (!isVerified || currentCredentials.status !== "active") {
            await appendFailedSignIn(context, transaction, { ipAddress, orgId }, userId);
            return isVerified
                ? new ApiError("deactivated", `Member ${userId} is deactivated`)
                : createCredentialsError();
        }
        const session = await startSession(context, transaction, member, device);
        const actor = { ipAddress, orgId, userId };
        await appendAuditEntry(context, transaction, actor, {
            action: "auth.sign_in",
            targetId: session.deviceId,
        });
        return session;
    });
    if (result instanceof ApiError) {
        throw result;
    }
    context.realtime.invalidateResource(getUserRoom(userId), "devices");
    return result;
}

function createCredentialsError(): ApiError {
    return new ApiError("invalid_credentials", "email and password match no account");
}
