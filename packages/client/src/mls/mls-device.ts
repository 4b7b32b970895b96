import type { SessionContext } from "../session";
import type { MlsIdentity } from "./identity";

import { Mutex } from "async-mutex";

import { loadIdentity } from "./identity";
import { createKeyPackage, deleteKeyPackagesExpiredBefore } from "./key-package-store";

const STATUS_CHECK_INTERVAL_MS = 60 * 60_000;
/** A commit can reach the server long after it claimed a package, if its sender went offline. */
const EXPIRED_KEY_RETENTION_MS = 30 * 24 * 60 * 60_000;

/** This device's MLS identity and key packages. */
export interface MlsDevice {
    getIdentity: () => Promise<MlsIdentity>;
    /** Registers the device and refills its key packages. It asks the server at most hourly. */
    publishKeyPackages: () => Promise<void>;
    /** Makes the next `publishKeyPackages` ask the server. */
    invalidateKeyPackageStatus: () => void;
    /** Call it only when every channel is synchronised: an unread Welcome needs its keys. */
    deleteExpiredKeyPackages: () => Promise<void>;
}

export function createMlsDevice(context: SessionContext): MlsDevice {
    const { api, database } = context;
    const identityMutex = new Mutex();
    const publicationMutex = new Mutex();
    let identity: MlsIdentity | undefined;
    let nextCheckTime = 0;
    let serverTime = 0;

    function getIdentity(): Promise<MlsIdentity> {
        return identityMutex.runExclusive(async () => (identity ??= await loadIdentity(context)));
    }

    async function refillKeyPackages(): Promise<void> {
        if (Date.now() < nextCheckTime) return;
        const { data: status } = await api.getKeyPackageStatus();
        const expiresAt = new Date(status.expiresAt);
        const createPackage = async (isLastResort: boolean) =>
            createKeyPackage(database, await getIdentity(), { expiresAt, isLastResort });
        if (status.missingCount > 0 || status.needsLastResort) {
            await api.uploadKeyPackages({
                keyPackages: await Promise.all(
                    Array.from({ length: status.missingCount }, () => createPackage(false)),
                ),
                lastResortKeyPackage: status.needsLastResort ? await createPackage(true) : null,
            });
        }
        nextCheckTime = Date.now() + STATUS_CHECK_INTERVAL_MS;
        serverTime = Date.parse(status.serverTime);
    }

    return {
        getIdentity,
        publishKeyPackages: () => publicationMutex.runExclusive(refillKeyPackages),
        invalidateKeyPackageStatus() {
            nextCheckTime = 0;
        },
        deleteExpiredKeyPackages: () =>
            deleteKeyPackagesExpiredBefore(database, serverTime - EXPIRED_KEY_RETENTION_MS),
    };
}
