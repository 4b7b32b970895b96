import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { createJsonEntry } from "../../hooks/personal-data.ts";

const DEVICES_PATH = "account/devices.json";

export function createDeviceDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: {
            devices: {
                archivePath: DEVICES_PATH,
                keepReason: "Other devices verify past MLS commits against the signature key.",
            },
        },
        listArchiveEntries: ({ userId }) => [
            createJsonEntry(DEVICES_PATH, () =>
                database
                    .selectFrom("devices")
                    .select(["id", "name", "createdAt", "lastActiveAt", "revokedAt"])
                    .where("userId", "=", userId)
                    .orderBy("createdAt")
                    .execute(),
            ),
        ],
        // The sessions stay, so that a device that connects later is told to erase its data.
        eraseData: ({ userId }) =>
            database
                .updateTable("devices")
                .set({ name: "", passwordResetAt: null })
                .where("userId", "=", userId)
                .execute(),
    };
}
