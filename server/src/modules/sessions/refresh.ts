import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { SessionTokens } from "./schemas.ts";

import { ApiError } from "../../api/api-error.ts";
import { addMilliseconds, DAY_MS } from "../../clock.ts";
import { hashToken } from "../../crypto/tokens.ts";
import { getDeviceRoom } from "../../realtime/rooms.ts";
import { requireUsableSession, selectSessionStates } from "./session-state.ts";
import { issueTokenPair } from "./token-pairs.ts";

const REUSE_DETECTION_PERIOD_MS = DAY_MS;

interface PresentedPair {
    deviceId: string;
    id: string;
    parentId: string | null;
    sessionId: string;
}

/**
 * A refresh token can be presented again until one of its successors is, so a lost response is
 * harmless. Any later use shows that two parties hold the session, and ends it.
 */
export async function refreshSession(
    context: ServerContext,
    refreshToken: string,
): Promise<SessionTokens> {
    const { clock, database, realtime } = context;
    const now = clock.now();
    const pair = requireUsableSession(
        await selectSessionStates(database)
            .innerJoin("tokenPairs", "tokenPairs.sessionId", "sessionStates.sessionId")
            .select(["id", "parentId", "refreshTokenExpiresAt"])
            .where("refreshTokenHash", "=", hashToken(refreshToken))
            .executeTakeFirst(),
    );
    if (pair.refreshTokenExpiresAt <= now) {
        throw new ApiError(
            "session_expired",
            `refreshToken expired at ${pair.refreshTokenExpiresAt.toISOString()}`,
        );
    }

    const tokens = await database.transaction().execute(async (transaction) => {
        // Sign-in and revocation also lock the device before its session.
        await transaction
            .updateTable("devices")
            .set({ lastActiveAt: now })
            .where("id", "=", pair.deviceId)
            .execute();
        if (!(await redeemPair(transaction, pair))) {
            await transaction
                .updateTable("sessions")
                .set({ endedAt: now })
                .where("id", "=", pair.sessionId)
                .execute();
            return null;
        }
        await deleteSupersededPairs(transaction, pair, now);
        return issueTokenPair(context, transaction, pair, pair.id);
    });
    if (tokens === null) {
        realtime.closeSockets(getDeviceRoom(pair.deviceId), "session_expired");
        throw new ApiError("session_expired", "refreshToken was superseded by a later one");
    }
    return tokens;
}

/** Returns false unless `pair` is the session's last redeemed pair or a direct successor of it. */
async function redeemPair(transaction: Transaction, pair: PresentedPair): Promise<boolean> {
    const { numUpdatedRows } = await transaction
        .updateTable("sessions")
        .set({ redeemedPairId: pair.id })
        .where("id", "=", pair.sessionId)
        .where((where) =>
            where("redeemedPairId", "=", pair.id).or(
                "redeemedPairId",
                "is not distinct from",
                pair.parentId,
            ),
        )
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}

async function deleteSupersededPairs(
    transaction: Transaction,
    pair: PresentedPair,
    now: Date,
): Promise<void> {
    await transaction
        .deleteFrom("tokenPairs")
        .where("sessionId", "=", pair.sessionId)
        .where("id", "<>", pair.id)
        .where("accessTokenExpiresAt", "<", addMilliseconds(now, -REUSE_DETECTION_PERIOD_MS))
        .execute();
}
