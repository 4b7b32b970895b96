import type { Caller } from "../../api/caller.ts";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../database/database.ts";
import type { SessionTokens } from "./schemas.ts";

import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../clock.ts";
import { generateToken, hashToken } from "../../crypto/tokens.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** Earlier access tokens of the session stay valid until they expire. */
export async function issueTokenPair(
    { clock }: ServerContext,
    transaction: Transaction,
    {
        deviceId,
        orgId,
        sessionId,
        userId,
    }: Pick<Caller, "deviceId" | "orgId" | "sessionId" | "userId">,
    parentId: string | null,
): Promise<SessionTokens> {
    const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
    await transaction
        .insertInto("tokenPairs")
        .values({
            orgId,
            sessionId,
            parentId,
            accessTokenHash: hashToken(tokens.accessToken),
            accessTokenExpiresAt: addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS),
            refreshTokenHash: hashToken(tokens.refreshToken),
            refreshTokenExpiresAt: addMilliseconds(clock.now(), REFRESH_TOKEN_LIFETIME_MS),
        })
        .execute();
    return {
        ...tokens,
        deviceId,
        expiresInSeconds: ACCESS_TOKEN_LIFETIME_MS / 1000,
        orgId,
        userId,
    };
}
