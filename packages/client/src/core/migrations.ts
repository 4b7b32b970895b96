import type { Migration } from "../database";

import { calendarMigrations } from "../calendar";
import { chatMigrations } from "../chat";
import { emojiMigrations } from "../emoji";
import { memberMigrations } from "../members";
import { outboxMigrations } from "../outbox";
import { queryMigrations } from "../queries";

/** One entry per feature, after the features whose tables it references. */
export const migrations: Migration[] = [
    ...outboxMigrations,
    ...queryMigrations,
    ...memberMigrations,
    ...calendarMigrations,
    ...chatMigrations,
    ...emojiMigrations,
];
