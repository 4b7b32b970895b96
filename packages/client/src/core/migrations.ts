import type { Migration } from "../database";

import { calendarMigrations } from "../calendar";
import { chatMigrations, e2eMigrations } from "../chat";
import { emojiMigrations } from "../emoji";
import { memberMigrations } from "../members";
import { outboxMigrations } from "../outbox";
import { queryMigrations } from "../queries";
import { mlsMigrations } from "../mls";
import { encryptedCopyMigrations } from "../files";

/** One entry per feature, after the features whose tables it references. */
export const migrations: Migration[] = [
    ...outboxMigrations,
    ...queryMigrations,
    ...memberMigrations,
    ...calendarMigrations,
    ...chatMigrations,
    ...encryptedCopyMigrations,
    ...mlsMigrations,
    ...e2eMigrations,
    ...emojiMigrations,
];
