import type { Authenticator, Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";

import { ApiError } from "../../api/api-error.ts";
import { hashToken } from "../../crypto/tokens.ts";
import { requireUsableSession, selectSessionStates } from "./session-state.ts";

export function createAuthenticator({ clock, database }: ServerContext): Authenticator {
    const sessionStates = selectSessionStates(database);

    return {
        async authenticateToken(accessToken, ipAddress) {
            const state = await sessionStates
                .innerJoin("tokenPairs", "tokenPairs.sessionId", "sessionStates.sessionId")
                .select("accessTokenExpiresAt")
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

function assertUnexpired({ accessTokenExpiresAt }: Caller, now: Date): void {
    if (accessTokenExpiresAt <= now) {
        throw new ApiError(
            "token_expired",
            `The access token expired at ${accessTokenExpiresAt.toISOString()}`,
        );
    }
}
