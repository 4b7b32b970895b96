import type { ServerContext } from "../../context.ts";
import type { PersonalDataHandler } from "../../hooks/personal-data.ts";

import { eraseDrive } from "./erasure.ts";
import { ITEMS_PATH, listDriveEntries, RECENTS_PATH, SHARES_PATH } from "./export.ts";

export function createDriveDataHandler(context: ServerContext): PersonalDataHandler {
    return {
        tables: {
            driveItems: { archivePath: ITEMS_PATH },
            driveRecents: { archivePath: RECENTS_PATH },
            driveShares: { archivePath: SHARES_PATH },
        },
        listArchiveEntries: (subject) => listDriveEntries(context, subject),
        eraseData: (erasure) => eraseDrive(context, erasure),
    };
}
