import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { createJsonEntry } from "../../hooks/personal-data.ts";

const REGISTRATIONS_PATH = "account/push-registrations.json";

/** It has no `eraseData`, because the deactivation that precedes an erasure deletes the rows. */
export function createNotificationDataHandler({ database }: ServerContext): PersonalDataHandler {
    return {
        tables: { pushRegistrations: { archivePath: REGISTRATIONS_PATH } },
        listArchiveEntries: ({ userId }) => [
            createJsonEntry(REGISTRATIONS_PATH, () =>
                database
                    .selectFrom("pushRegistrations")
                    .innerJoin("devices", "devices.id", "deviceId")
                    .select(["deviceId", "token", "kinds"])
                    .where("devices.userId", "=", userId)
                    .execute(),
            ),
        ],
    };
}
