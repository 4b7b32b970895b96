import type { Migration } from "../database";

import { calendarMigrations } from "../calendar";
import { chatMigrations, chatRetentionMigrations, e2eMigrations } from "../chat";
import { emojiMigrations } from "../emoji";
import { encryptedCopyMigrations } from "../files";
import { memberMigrations } from "../members";
import { mlsMigrations } from "../mls";
import { outboxMigrations } from "../outbox";
import { queryMigrations } from "../queries";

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
    ...chatRetentionMigrations,
    ...emojiMigrations,
];
