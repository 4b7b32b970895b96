import type { Transaction } from "../database/database.ts";

/** Devices of one member lose access. A sign-out has the reason `device_revoked`. */
export interface Revocation {
    /** Empty when a member without an active device is deactivated. */
    deviceIds: string[];
    orgId: string;
    reason: "deactivated" | "device_revoked";
    userId: string;
}

export interface RevocationListener {
    /** Runs in the revoking transaction. An error rolls the revocation back. */
    beforeCommit?: (transaction: Transaction, revocation: Revocation) => Promise<void>;
    /** Runs after the devices' sockets were closed. An error is logged. */
    afterCommit?: (revocation: Revocation) => Promise<void> | void;
}
