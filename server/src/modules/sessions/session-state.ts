import type { SelectQueryBuilder } from "kysely";

import type { Caller } from "../../api/caller.ts";
import type { Database } from "../../database/database.ts";
import type { DB, SessionRefusalCode } from "../../database/schema.generated.ts";

import { ApiError } from "../../api/api-error.ts";

type SessionIdentity = Omit<Caller, "accessTokenExpiresAt" | "ipAddress">;
export type SessionState = SessionIdentity & { refusalCode: SessionRefusalCode | null };

export function selectSessionStates(
    database: Database,
): SelectQueryBuilder<DB, "sessionStates", SessionState> {
    return (
        database
            .selectFrom("sessionStates")
            .selectAll("sessionStates")
            // PostgreSQL reports every column of a view as nullable.
            .$narrowType<SessionIdentity>()
    );
}

export function requireUsableSession<State extends SessionState>(
    state: State | undefined,
): Omit<State, "refusalCode"> {
    if (state === undefined) {
        throw new ApiError("unauthenticated", "The token is unknown");
    }
    const { refusalCode, ...session } = state;
    if (refusalCode !== null) {
        throw new ApiError(refusalCode, `Session ${state.sessionId} has ended`);
    }
    return session;
}
