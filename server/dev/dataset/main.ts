// Fills the only org at DATABASE_URL for a benchmark. It reads the options from standard input and
// prints the generated ids, both as JSON. bench/support/dataset.ts describes them.
import { json } from "node:stream/consumers";

import { sql } from "kysely";
import { z } from "zod";

import { runWithContext } from "../../src/cli/command.ts";
import { parseConfig } from "../../src/config.ts";
import { insertChannels, insertMembers, insertMessages } from "./chat.ts";
import { insertDriveItems } from "./drive.ts";
import { insertAuditEntries, insertPastMeetings } from "./history.ts";
import { insertMail, insertTasks } from "./records.ts";
import { insertSearchEntries } from "./search-entries.ts";
import { generateTexts, getWord } from "./texts.ts";

const options = z
    .object({
        channels: z.array(z.array(z.int())),
        memberCount: z.int(),
        messageCount: z.int().default(0),
        recordCount: z.int().default(0),
    })
    .parse(await json(process.stdin));

const output = await runWithContext(parseConfig(process.env), async ({ database, keyRing }) => {
    const { id: orgId } = await database.selectFrom("orgs").select("id").executeTakeFirstOrThrow();
    const members = await insertMembers(database, orgId, options.memberCount);
    const dataset = {
        cipher: await keyRing.getRecordCipher(orgId),
        database,
        memberIds: members.map((member) => member.id),
        orgId,
        texts: generateTexts(),
    };
    const channelIds = await insertChannels(dataset, options.channels);
    await insertMessages(dataset, channelIds, options.messageCount);
    const { recordCount } = options;
    const [folderId] = await Promise.all([
        insertDriveItems(dataset, recordCount),
        insertAuditEntries(dataset, recordCount),
        insertMail(dataset, recordCount),
        insertPastMeetings(dataset, recordCount, channelIds[0] ?? null),
        insertTasks(dataset, recordCount),
    ]);
    await insertSearchEntries(dataset);
    // Autovacuum also skips empty tables. Their statistics would make prepared plans scan them.
    const { rows: tables } = await sql<{ relname: string }>`
        SELECT relname FROM pg_stat_user_tables WHERE schemaname = 'public' AND pg_relation_size(relid) > 0
    `.execute(database);
    await sql`VACUUM ANALYZE ${sql.join(tables.map(({ relname }) => sql.id(relname)))}`.execute(
        database,
    );
    await sql`CHECKPOINT`.execute(database);
    const words = {
        frequent: getWord(1),
        medium: getWord(50),
        rare: getWord(2000),
        uncommon: getWord(300),
    };
    return JSON.stringify({ channelIds, folderId, members, words });
});
console.log(output);
