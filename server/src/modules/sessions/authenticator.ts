import type { Authenticator, Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { SessionRefusalCode } from "../../database/schema.generated.ts";

import { ApiError } from "../../api/api-error.ts";
import { hashToken } from "../../crypto/tokens.ts";

type SessionIdentity = Omit<Caller, "ipAddress">;
type SessionState = SessionIdentity & { refusalCode: SessionRefusalCode | null };

export function createAuthenticator({ clock, database }: ServerContext): Authenticator {
    const sessionStates = database
        .selectFrom("sessionStates")
        .select([
            "accessTokenExpiresAt",
            "deviceId",
            "orgId",
            "refusalCode",
            "role",
            "sessionId",
            "userId",
        ])
        // PostgreSQL reports every column of a view as nullable.
        .$narrowType<SessionIdentity>();

    return {
        async authenticateToken(accessToken, ipAddress) {
            const state = await sessionStates
                .where("accessTokenHash", "=", hashToken(accessToken))
                .executeTakeFirst();
            const caller = { ...requireUsableSession(state), ipAddress };
            assertUnexpired(caller, clock.now());
            return caller;
        },
        async verifySession(caller) {
            const state = await sessionStates
                .where("sessionId", "=", caller.sessionId)
                .executeTakeFirst();
            const { role } = requireUsableSession(state);
            assertUnexpired(caller, clock.now());
            return { ...caller, role };
        },
    };
}

function requireUsableSession(state: SessionState | undefined): SessionIdentity {
    if (state === undefined) {
        throw new ApiError("unauthenticated", "The access token is unknown");
    }
    const { refusalCode, ...identity } = state;
    if (refusalCode !== null) {
        throw new ApiError(refusalCode, `Session ${state.sessionId} has ended`);
    }
    return identity;
}

function assertUnexpired({ accessTokenExpiresAt }: Caller, now: Date): void {
    if (accessTokenExpiresAt <= now) {
        throw new ApiError(
            "token_expired",
            `The access token expired at ${accessTokenExpiresAt.toISOString()}`,
        );
    }
}
