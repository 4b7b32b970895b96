import type { Api, SessionTokens } from "../api";
import type { Platform, Unsubscribe } from "../platform";
import type { CreateSocket } from "../realtime";
import type { Client, SessionEndReason, SessionState } from "../session";
import type { Account } from "./account-storage";
import type { SessionHandle } from "./open-session";
import type { ServerAddress } from "./server-address";

import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { createPublicApi } from "../api";
import { eraseAccount, loadAccount, saveAccount } from "./account-storage";
import { openSession } from "./open-session";
import { createPendingSignOuts } from "./pending-sign-outs";
import { eraseReceivedData, isRecreatedAccount } from "./recreated-account";
import { startRevocationChecks } from "./revocation-check";
import { toStoredTokens } from "./session-credentials";

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** One way of signing in. The ids are set if this device still holds data from that server. */
type RequestTokens = (
    api: Api,
    device: { deviceName: string; deviceId?: string; deviceOwnerId?: string },
) => Promise<{ data: SessionTokens }>;

interface SessionManagerOptions {
    platform: Platform;
    serverAddress: ServerAddress;
    createSocket: CreateSocket;
}

interface SessionManager extends Pick<Client, "store" | "start" | "stop" | "signOut"> {
    authenticate: (requestTokens: RequestTokens) => Promise<void>;
}

/** Owns the session state. Transitions run one at a time. */
export function createSessionManager(options: SessionManagerOptions): SessionManager {
    const { platform, serverAddress, createSocket } = options;
    const store = createStore<SessionState>(() => ({ status: "restoring" }));
    const mutex = new Mutex();
    const pendingSignOuts = createPendingSignOuts(platform);
    let activeHandle: SessionHandle | undefined;
    let stopRevocationChecks: Unsubscribe | undefined;

    /** Runs a transition that can fail only if the device's storage does. */
    async function runTransition(transition: () => Promise<void>): Promise<void> {
        try {
            await mutex.runExclusive(transition);
        } catch (error) {
            platform.logger.error("Accessing the session's storage failed", error);
            store.setState({ status: "failed" }, true);
        }
    }

    async function openAccount(account: Account): Promise<SessionHandle> {
        const handle = await openSession({
            account,
            platform,
            createSocket,
            onSessionEnd: (reason) =>
                void runTransition(async () => {
                    if (activeHandle === handle) await endSession(account, reason);
                }),
        });
        activeHandle = handle;
        return handle;
    }

    async function startSession(account: Account): Promise<void> {
        await closeSession({ eraseServices: false });
        const handle = await openAccount(account);
        await handle.start();
        store.setState({ status: "signed-in", session: handle.session }, true);
    }

    async function closeSession(options: { eraseServices: boolean }): Promise<void> {
        const handle = activeHandle;
        activeHandle = undefined;
        stopRevocationChecks?.();
        stopRevocationChecks = undefined;
        await handle?.close(options);
    }

    async function eraseLocalData(): Promise<void> {
        await closeSession({ eraseServices: true });
        await eraseAccount(platform);
    }

    async function endSession(account: Account, reason: SessionEndReason): Promise<void> {
        store.setState({ status: "signed-out", reason }, true);
        if (reason === "session_expired") {
            await closeSession({ eraseServices: false });
            const expiredAccessToken = (await loadAccount(platform))?.tokens?.accessToken;
            const expiredAccount = { ...account, expiredAccessToken, tokens: null };
            await saveAccount(platform, expiredAccount);
            watchExpiredAccount(expiredAccount);
        } else {
            await eraseLocalData();
        }
    }

    function watchExpiredAccount(account: Account): void {
        stopRevocationChecks?.();
        const stopChecks = startRevocationChecks(platform, account, (reason) => {
            void runTransition(async () => {
                if (stopRevocationChecks !== stopChecks) return;
                // Only open services can erase what they stored outside the database.
                if (!activeHandle) await openAccount(account);
                await endSession(account, reason);
            });
        });
        stopRevocationChecks = stopChecks;
    }

    async function restoreSession(): Promise<void> {
        if (store.getState().status === "signed-in") return;
        pendingSignOuts.start();
        await serverAddress.restore();
        const account = await loadAccount(platform);
        if (account?.tokens) {
            await startSession(account);
            return;
        }
        if (account) watchExpiredAccount(account);
        else await eraseAccount(platform);
        store.setState({ status: "signed-out", reason: account ? "session_expired" : null }, true);
    }

    async function signOut(): Promise<void> {
        try {
            await activeHandle?.session.api.signOut({ timeout: SIGN_OUT_TIMEOUT_MS });
        } catch (error) {
            platform.logger.warn("The server did not confirm the sign-out", error);
            await pendingSignOuts.addStoredAccount();
        }
        store.setState({ status: "signed-out", reason: null }, true);
        await eraseLocalData();
    }

    async function signIn(requestTokens: RequestTokens): Promise<void> {
        const serverUrl = serverAddress.store.getState();
        const previous = await loadAccount(platform);
        const knownIdentity =
            previous?.identity.serverUrl === serverUrl ? previous.identity : undefined;
        const { data } = await requestTokens(createPublicApi(serverUrl), {
            deviceName: platform.deviceName,
            deviceId: knownIdentity?.deviceId,
            deviceOwnerId: knownIdentity?.userId,
        });
        const { userId, orgId, deviceId } = data;

        // The server keeps a device id only for the member who owns that device.
        if (previous && deviceId !== knownIdentity?.deviceId) {
            const { session } = activeHandle ?? (await openAccount(previous));
            if (knownIdentity && !previous.tokens && (await isRecreatedAccount(session, data))) {
                await eraseReceivedData(session);
            } else {
                await signOut();
            }
        }
        const account = {
            identity: { serverUrl, userId, orgId, deviceId },
            tokens: toStoredTokens(data),
        };
        await saveAccount(platform, account);
        await startSession(account);
    }

    return {
        store,
        start: () => runTransition(restoreSession),
        stop: () =>
            runTransition(async () => {
                store.setState({ status: "restoring" }, true);
                pendingSignOuts.stop();
                await closeSession({ eraseServices: false });
            }),
        signOut: () => runTransition(signOut),
        authenticate: (requestTokens) => mutex.runExclusive(() => signIn(requestTokens)),
    };
}
