import type { Platform, Unsubscribe } from "../platform";

import { Mutex } from "async-mutex";
import { z } from "zod";

import { createPublicApi, getErrorCode, getRetryDelayMs, isTransientError } from "../api";
import { loadAccount } from "./account-storage";

const PENDING_SIGN_OUTS_KEY = "pendingSignOuts";

const signOutsSchema = z.array(z.object({ serverUrl: z.string(), refreshToken: z.string() }));

type PendingSignOut = z.infer<typeof signOutsSchema>[number];

/** Sign-outs that the server has not confirmed. Until it does, the device stays in its MLS groups. */
export interface PendingSignOuts {
    /** Keeps the stored account's refresh token, which is all that its revocation needs. */
    addStoredAccount: () => Promise<void>;
    /** Sends them now, when the network returns, and after each failure with a growing delay. */
    start: () => void;
    stop: () => void;
}

export function createPendingSignOuts(platform: Platform): PendingSignOuts {
    const { logger, network, secureStorage } = platform;
    const storageMutex = new Mutex();
    let unsubscribe: Unsubscribe | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadSignOuts(): Promise<PendingSignOut[]> {
        const json = await secureStorage.getItem(PENDING_SIGN_OUTS_KEY);
        return json === null ? [] : signOutsSchema.parse(JSON.parse(json));
    }

    function updateSignOuts(
        update: (signOuts: PendingSignOut[]) => PendingSignOut[],
    ): Promise<void> {
        return storageMutex.runExclusive(async () => {
            const json = JSON.stringify(update(await loadSignOuts()));
            await secureStorage.setItem(PENDING_SIGN_OUTS_KEY, json);
        });
    }

    async function completeSignOut(signOut: PendingSignOut): Promise<void> {
        await revokeDevice(signOut);
        await updateSignOuts((signOuts) =>
            signOuts.filter(({ refreshToken }) => refreshToken !== signOut.refreshToken),
        );
    }

    function sendSignOuts(failureCount = 0): void {
        clearTimeout(retryTimer);
        if (!unsubscribe || !network.isOnline()) return;
        loadSignOuts()
            .then((signOuts) => Promise.all(signOuts.map(completeSignOut)))
            .catch((error: unknown) => {
                logger.warn("Sending a pending sign-out failed", error);
                clearTimeout(retryTimer);
                const nextCount = failureCount + 1;
                retryTimer = setTimeout(() => sendSignOuts(nextCount), getRetryDelayMs(nextCount));
            });
    }

    return {
        async addStoredAccount() {
            const account = await loadAccount(platform);
            if (!account?.tokens) return;
            const signOut = {
                serverUrl: account.identity.serverUrl,
                refreshToken: account.tokens.refreshToken,
            };
            await updateSignOuts((signOuts) => [...signOuts, signOut]);
            sendSignOuts();
        },
        start() {
            unsubscribe ??= network.subscribe(() => sendSignOuts());
            sendSignOuts();
        },
        stop() {
            unsubscribe?.();
            unsubscribe = undefined;
            clearTimeout(retryTimer);
        },
    };
}

/** Also resolves if the session has ended, because its token can then revoke nothing. */
async function revokeDevice({ refreshToken, serverUrl }: PendingSignOut): Promise<void> {
    const api = createPublicApi(serverUrl);
    try {
        const { data } = await api.refreshSession({ refreshToken });
        await api.signOut({ headers: { Authorization: `Bearer ${data.accessToken}` } });
    } catch (error) {
        const hasSessionEnded = ["session_expired", "unauthenticated"].includes(
            getErrorCode(error),
        );
        if (isTransientError(error) && !hasSessionEnded) throw error;
    }
}
