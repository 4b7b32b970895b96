import type { ServerContext } from "../../context.ts";
import type { Database } from "../../database/database.ts";

import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../clock.ts";
import { generateToken, hashToken } from "../../crypto/tokens.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

interface TokenPair {
    accessToken: string;
    refreshToken: string;
}

export async function startSession(
    { clock }: ServerContext,
    transaction: Database,
    device: { id: string; orgId: string },
): Promise<TokenPair> {
    const tokens = { accessToken: generateToken(), refreshToken: generateToken() };
    await transaction
        .insertInto("sessions")
        .values({
            orgId: device.orgId,
            deviceId: device.id,
            accessTokenHash: hashToken(tokens.accessToken),
            accessTokenExpiresAt: addMilliseconds(clock.now(), ACCESS_TOKEN_LIFETIME_MS),
            refreshTokenHash: hashToken(tokens.refreshToken),
            refreshTokenExpiresAt: addMilliseconds(clock.now(), REFRESH_TOKEN_LIFETIME_MS),
        })
        .execute();
    return tokens;
}
