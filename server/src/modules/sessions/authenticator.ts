import type { Authenticator, Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { SessionState } from "./session-state.ts";

import { ApiError } from "../../api/api-error.ts";
import { hashToken } from "../../crypto/tokens.ts";
import { requireUsableSession } from "./session-state.ts";

const SESSION_COLUMNS = `session_id AS "sessionId", org_id AS "orgId", device_id AS "deviceId",
    user_id AS "userId", role, refusal_code AS "refusalCode"`;

// Every request runs one of these. They are prepared, because planning costs ten times the lookup.
const SELECT_BY_TOKEN = {
    name: "select-session-by-token",
    text: `SELECT ${SESSION_COLUMNS}, access_token_expires_at AS "accessTokenExpiresAt"
        FROM session_states JOIN token_pairs USING (org_id, session_id) WHERE access_token_hash = $1`,
};
const SELECT_BY_ID = {
    name: "select-session-by-id",
    text: `SELECT ${SESSION_COLUMNS} FROM session_states WHERE session_id = $1`,
};

export function createAuthenticator({ clock, pool }: ServerContext): Authenticator {
    return {
        async authenticateToken(accessToken, ipAddress) {
            const { rows } = await pool.query<SessionState & Pick<Caller, "accessTokenExpiresAt">>({
                ...SELECT_BY_TOKEN,
                values: [hashToken(accessToken)],
            });
            const caller = { ...requireUsableSession(rows[0]), ipAddress };
            assertUnexpired(caller, clock.now());
            return caller;
        },
        async verifySession(caller) {
            const { rows } = await pool.query<SessionState>({
                ...SELECT_BY_ID,
                values: [caller.sessionId],
            });
            const { role } = requireUsableSession(rows[0]);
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
