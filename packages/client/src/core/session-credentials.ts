import type { ClientErrorCode, Credentials, SessionTokens } from "../api";
import type { Platform } from "../platform";
import type { SessionEndReason } from "../session";
import type { Account, StoredTokens } from "./account-storage";

import { ApiError, createPublicApi, getErrorCode } from "../api";
import { saveAccount } from "./account-storage";

/** The fraction of an access token's lifetime after which it is renewed. */
const RENEWAL_FRACTION = 0.8;

const END_REASONS: Partial<Record<ClientErrorCode, SessionEndReason>> = {
    unauthenticated: "session_expired",
    session_expired: "session_expired",
    device_revoked: "device_revoked",
    deactivated: "deactivated",
};

export interface CredentialsOptions {
    account: Account;
    platform: Platform;
    onSessionEnd: (reason: SessionEndReason) => void;
}

/** Uses the token's lifetime, not its expiry time, so that a wrong device clock has no effect. */
export function toStoredTokens({
    accessToken,
    refreshToken,
    expiresInSeconds,
}: SessionTokens): StoredTokens {
    const renewalTime = Date.now() + expiresInSeconds * 1000 * RENEWAL_FRACTION;
    return { accessToken, refreshToken, renewalTime };
}

/** After `close`, requests fail and a late refresh response is not stored. */
export function createCredentials({
    account,
    platform,
    onSessionEnd,
}: CredentialsOptions): Credentials & { close: () => void } {
    const api = createPublicApi(account.identity.serverUrl);
    let tokens = account.tokens;
    let pendingRefresh: Promise<void> | undefined;

    function getTokens(): StoredTokens {
        if (!tokens) throw new ApiError("unauthenticated", "The session is closed");
        return tokens;
    }

    function reportErrorCode(code: ClientErrorCode): void {
        const reason = END_REASONS[code];
        if (reason) onSessionEnd(reason);
    }

    async function rotateTokens(): Promise<void> {
        const { data } = await api.refreshSession({ refreshToken: getTokens().refreshToken });
        if (!tokens) return;
        // Stored before the first use, which makes the server retire the previous refresh token.
        const rotatedTokens = toStoredTokens(data);
        await saveAccount(platform, { ...account, tokens: rotatedTokens });
        replaceTokens(rotatedTokens);
    }

    function replaceTokens(rotatedTokens: StoredTokens): void {
        tokens &&= rotatedTokens;
    }

    return {
        getAccessToken: () => getTokens().accessToken,
        getRenewalTime: () => getTokens().renewalTime,
        reportErrorCode,
        refresh() {
            pendingRefresh ??= rotateTokens()
                .catch((error: unknown) => {
                    reportErrorCode(getErrorCode(error));
                    throw error;
                })
                .finally(() => {
                    pendingRefresh = undefined;
                });
            return pendingRefresh;
        },
        close() {
            tokens = null;
        },
    };
}
