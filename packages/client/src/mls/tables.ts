import type { Migration } from "../database";
import type { DeviceCredential } from "./protocol/credentials";
import type { GroupVersion } from "./protocol/group-state";

/** `accepted`: the member allowed sends to the device without comparing its fingerprint. */
export type DeviceTrust = "accepted" | "unverified" | "verified";

declare module "../database/tables" {
    interface LocalTables {
        /** The first credential that the directory gave for each device. It is never replaced. */
        mlsDevices: DeviceCredential & { trust: DeviceTrust; hasChangedKey: number };
        mlsKeyPackages: {
            reference: string;
            sealedPrivateKeys: Uint8Array;
            isLastResort: number;
            /** Epoch milliseconds on the server's clock. */
            expiresAt: number;
        };
        /** The epochs that this device has entered by Welcome. They outlast their channel. */
        mlsUsedWelcomes: GroupVersion;
    }
}

export const mlsMigrations: Migration[] = [
    {
        name: "mls-0001-devices",
        statements: [
            `create table mls_devices (
                device_id text primary key,
                user_id text not null,
                signature_key text not null,
                trust text not null,
                has_changed_key integer not null
            )`,
            "create index mls_devices_by_user on mls_devices (user_id)",
            `create table mls_key_packages (
                reference text primary key,
                sealed_private_keys blob not null,
                is_last_resort integer not null,
                expires_at integer not null
            )`,
        ],
    },
    {
        name: "mls-0002-used-welcomes",
        statements: [
            `create table mls_used_welcomes (
                mls_group_id text not null,
                epoch integer not null,
                primary key (mls_group_id, epoch)
            ) without rowid`,
        ],
    },
];
